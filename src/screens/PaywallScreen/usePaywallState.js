import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useExclusiveCallback } from '../../hooks/useExclusiveCallback';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsPro } from '../../hooks/useIsPro';
import { useParentalGate } from '../../hooks/useParentalGate';
import { usePurchases } from '../../hooks/usePurchases';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { arrangePlans } from './arrangePlans';

const STORE_STATUSES = { pending: 'loading', error: 'unavailable', success: 'ready' };

/**
 * Returns the state and actions of the Paywall, which closes itself when the user gains Pro. `status` is `subscribed`,
 * `offline`, `unavailable`, `loading` or `ready`. `pendingAction` is `purchase`, `restore` or null.
 */
export function usePaywallState() {
  const { t } = useTranslation('paywall');
  const navigation = useNavigation();
  const { billing, haptics } = useServices();
  const { purchasePlan, restorePurchases } = usePurchases();
  const passParentalGate = useParentalGate();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isPro = useIsPro();

  const [wasProAtOpen] = useState(isPro);
  const [selectedPlanId, selectPlan] = useState(null);
  const [pendingAction, setPendingAction] = useState(null);
  const [failure, setFailure] = useState(null);
  const [hasUnverifiedPurchase, setHasUnverifiedPurchase] = useState(false);

  const plansQuery = useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    select: arrangePlans,
    retry: false,
  });
  const plans = plansQuery.data ?? [];
  const selectedPlan = plans.find((plan) => plan.id === selectedPlanId) ?? plans[0];

  useEffect(() => {
    if (isPro && !wasProAtOpen && isFocused) navigation.goBack();
  }, [isPro, wasProAtOpen, isFocused, navigation]);

  async function runStoreAction(actionName, action) {
    setFailure(null);
    setPendingAction(actionName);
    const outcome = await action();
    setPendingAction(null);
    if (outcome === 'unverified') setHasUnverifiedPurchase(true);

    if (outcome === 'purchased' || outcome === 'restored') {
      haptics.playSuccess();
      showToast(t(`outcomes.${outcome}`));
    } else {
      setFailure(outcome);
    }
  }

  const startPurchase = useExclusiveCallback(async () => {
    if (await passParentalGate()) await runStoreAction('purchase', () => purchasePlan(selectedPlan.id));
  });

  const storeStatus = isOnline ? STORE_STATUSES[plansQuery.status] : 'offline';
  return {
    status: isPro && wasProAtOpen ? 'subscribed' : storeStatus,
    plans,
    selectedPlan,
    pendingAction,
    failure,
    hasUnverifiedPurchase,
    selectPlan,
    startPurchase,
    startRestore: () => runStoreAction('restore', restorePurchases),
    reloadPlans: plansQuery.refetch,
  };
}
