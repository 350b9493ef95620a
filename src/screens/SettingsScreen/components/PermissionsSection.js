import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ConfirmDialog } from '../../../components/dialogs/ConfirmDialog';
import { ListRow } from '../../../components/ListRow';
import { useDialog } from '../../../hooks/useDialog';
import { usePermissionRequest } from '../../../hooks/usePermissionRequest';
import { usePermission } from '../../../hooks/usePermissionStatus';
import { useServices } from '../../../hooks/useServices';
import { withdrawConsent } from '../../../store/permissionsSlice';
import { hasAccess } from '../../../store/permissionThunks';
import { SettingsSection, StatusPill } from './SettingsSection';

const STATUS_TINTS = { granted: 'green', limited: 'yellow', denied: 'coral', blocked: 'coral' };

function PermissionRow({ name, icon, tint }) {
  const { t } = useTranslation('settings', { keyPrefix: 'permissions' });
  const dispatch = useDispatch();
  const { permissions } = useServices();
  const openDialog = useDialog();
  const requestPermission = usePermissionRequest();
  const { status, refreshStatus } = usePermission(name);
  const title = t(`names.${name}`);
  const statusLabel = status && t(`statuses.${status}`);

  // The tab stays mounted while another screen requests a permission.
  useFocusEffect(
    useCallback(() => {
      refreshStatus();
    }, [refreshStatus]),
  );

  async function confirmWithdrawal() {
    const isConfirmed = await openDialog(ConfirmDialog, {
      title: t('withdraw.title', { name: title }),
      message: t('withdraw.message'),
      confirmLabel: t('withdraw.confirm'),
    });
    if (isConfirmed) dispatch(withdrawConsent(name));
  }

  function changePermission() {
    if (!hasAccess(status)) return requestPermission(name);
    return permissions.hasSystemRequest(name) ? permissions.openSettings() : confirmWithdrawal();
  }

  return (
    <ListRow
      icon={icon}
      tint={tint}
      title={title}
      label={status ? t('label', { name: title, status: statusLabel }) : title}
      accessory={status && <StatusPill label={statusLabel} tint={STATUS_TINTS[status]} />}
      onPress={changePermission}
    />
  );
}

/** The live status of each permission. A row asks for access, or leads to where it is turned off. */
export function PermissionsSection() {
  const { t } = useTranslation('settings');
  return (
    <SettingsSection title={t('permissions.title')}>
      <PermissionRow name="camera" icon="camera-outline" tint="blue" />
      <PermissionRow name="photos" icon="images-outline" tint="green" />
      <PermissionRow name="microphone" icon="mic-outline" tint="yellow" />
      <PermissionRow name="speech" icon="chatbubble-ellipses-outline" tint="coral" />
    </SettingsSection>
  );
}
