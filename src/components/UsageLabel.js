import { useTranslation } from 'react-i18next';

import { useUsage } from '../api/useUsage';
import { useIsPro } from '../hooks/useIsPro';
import { AppText } from './AppText';

/** The count of creations left today. Accepts `AppText` props. */
export function UsageLabel(textProps) {
  const { t } = useTranslation();
  const usage = useUsage();
  const proKey = usage.remainingCount > 0 ? 'usage.pro' : 'usage.fairUseReached';
  return (
    <AppText variant="caption" color="textSecondary" align="center" {...textProps}>
      {t(useIsPro() ? proKey : 'usage.free', usage)}
    </AppText>
  );
}
