import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { SubscriptionTerms } from './SubscriptionTerms';

const INFORMATIONAL_OUTCOMES = ['cancelled', 'nothingToRestore', 'unverified'];

function FailureNotice({ outcome }) {
  const { t } = useTranslation('paywall');
  const isError = !INFORMATIONAL_OUTCOMES.includes(outcome);

  return (
    <Notice
      icon={isError ? 'alert-circle-outline' : 'information-circle-outline'}
      tint={isError ? 'coral' : 'blue'}
      message={t(`outcomes.${outcome}`)}
    />
  );
}

/** The last failure, the main action for `paywall.status` and the terms. `paywall` comes from `usePaywallState`. */
export function PaywallFooter({ paywall, onClose }) {
  const { t } = useTranslation('paywall');
  const { status, selectedPlan, pendingAction, failure } = paywall;
  const isPurchasing = pendingAction === 'purchase';
  const purchaseAction = {
    label: t(isPurchasing ? 'purchasing' : 'subscribe'),
    isBusy: isPurchasing,
    isDisabled: pendingAction === 'restore',
    onPress: paywall.startPurchase,
  };
  // A user who has already paid must not be offered a second purchase.
  const confirmAction = { label: t('confirmPurchase'), isBusy: pendingAction !== null, onPress: paywall.startRestore };
  const mainActions = {
    offline: { label: t('keepColoring'), onPress: onClose },
    unavailable: { label: t('common:retry'), onPress: paywall.reloadPlans },
    loading: { label: t('subscribe'), isDisabled: true },
    ready: paywall.hasUnverifiedPurchase ? confirmAction : purchaseAction,
  };

  return (
    <>
      {failure && <FailureNotice outcome={failure} />}
      <Button {...mainActions[status]} />
      <SubscriptionTerms plan={status === 'ready' ? selectedPlan : null} />
    </>
  );
}
