import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { theme } from '../constants/theme';
import { useErrorDialog } from '../hooks/useErrorDialog';
import { useIsOnline } from '../hooks/useIsOnline';
import { useToast } from '../hooks/useToast';
import { selectSignedInUserId } from '../store/accountSlice';
import { requestSync, selectPendingChanges } from '../store/syncSlice';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

const STATE_ICONS = {
  local: { name: 'cloud-upload-outline', color: 'textSecondary' },
  syncing: { name: 'sync', color: 'textSecondary' },
  synced: { name: 'cloud-done', color: 'success' },
};

function RetryBadge({ record, style }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const showError = useErrorDialog();
  const showToast = useToast();
  const refusalCode = useSelector(
    (state) => selectPendingChanges(state).find(({ id }) => id === record.id)?.refusalCode,
  );

  function retrySync() {
    dispatch(requestSync());
    if (!isOnline) showError('offline');
    else if (refusalCode) showToast(t([`sync.${refusalCode}.message`, 'sync.failed.message']), { isError: true });
  }

  return (
    <PressableScale
      label={t('badge.failed', { title: record.title ?? record.name })}
      hitSlop={9}
      onPress={retrySync}
      style={[styles.badge, styles.retry, style]}
    >
      <Icon name="cloud-offline" size={15} color="textInverse" />
      <AppText variant="captionBold" color="textInverse">
        {t('common:retry')}
      </AppText>
    </PressableScale>
  );
}

/** The `syncState` of an artwork, character or story. A failed one is a button that retries. Hidden unless signed in. */
export function SyncBadge({ record, style }) {
  const { t } = useTranslation('account');
  const isSignedIn = useSelector(selectSignedInUserId) !== null;
  if (!isSignedIn) return null;
  if (record.syncState === 'failed') return <RetryBadge record={record} style={style} />;
  return (
    <View accessible role="img" aria-label={t(`badge.${record.syncState}`)} style={[styles.badge, styles.inert, style]}>
      <Icon size={15} {...STATE_ICONS[record.syncState]} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 26,
    minHeight: 26,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    ...theme.shadows.card,
  },
  inert: { pointerEvents: 'none' },
  retry: { paddingHorizontal: 9, backgroundColor: theme.colors.accent },
});
