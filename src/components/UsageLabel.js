import { useTranslation } from 'react-i18next';

import { useUsage } from '../api/useUsage';
import { FREE_DAILY_LIMIT } from '../constants/limits';
import { useIsPro } from '../hooks/useIsPro';
import { AppText } from './AppText';

/** The cached usage still has Pro's limit when a subscription has expired offline. */
function applyFreeLimit({ dailyLimit, remainingCount }) {
  const usedCount = dailyLimit - remainingCount;
  return { dailyLimit: FREE_DAILY_LIMIT, remainingCount: Math.max(0, FREE_DAILY_LIMIT - usedCount) };
}

/** The count of creations left today. Accepts `AppText` props. */
export function UsageLabel(textProps) {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const usage = useUsage();
  const proKey = usage.remainingCount > 0 ? 'usage.pro' : 'usage.fairUseReached';
  return (
    <AppText variant="caption" color="textSecondary" align="center" {...textProps}>
      {isPro ? t(proKey, usage) : t('usage.free', applyFreeLimit(usage))}
    </AppText>
  );
}
