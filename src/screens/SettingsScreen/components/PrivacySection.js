import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { SwitchRow } from '../../../components/SwitchRow';
import { useAiConsent } from '../../../hooks/useAiConsent';
import { usePermissionRequest } from '../../../hooks/usePermissionRequest';
import { selectIsTrackingAllowed, withdrawConsent } from '../../../store/permissionsSlice';
import { selectHasAiConsent, setAiConsent } from '../../../store/preferencesSlice';
import { SettingsSection } from './SettingsSection';

/** The AI and tracking consents. Each is given through its own notice and withdrawn at once. */
export function PrivacySection() {
  const { t } = useTranslation('settings', { keyPrefix: 'privacy' });
  const dispatch = useDispatch();
  const requestAiConsent = useAiConsent();
  const requestPermission = usePermissionRequest();
  const hasAiConsent = useSelector(selectHasAiConsent);
  const isTrackingAllowed = useSelector(selectIsTrackingAllowed);
  return (
    <SettingsSection title={t('title')}>
      <SwitchRow
        icon="sparkles-outline"
        tint="violet"
        title={t('ai')}
        description={t('aiDescription')}
        value={hasAiConsent}
        onChange={(isOn) => (isOn ? requestAiConsent() : dispatch(setAiConsent(false)))}
      />
      <SwitchRow
        icon="finger-print-outline"
        tint="blue"
        title={t('tracking')}
        description={t('trackingDescription')}
        value={isTrackingAllowed}
        onChange={(isOn) => (isOn ? requestPermission('tracking') : dispatch(withdrawConsent('tracking')))}
      />
    </SettingsSection>
  );
}
