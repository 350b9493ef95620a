import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useStore } from 'react-redux';

import { verifyReceipt } from '../api/billingApi';
import { useApiClient } from '../api/useApiClient';
import { USAGE_QUERY_KEY } from '../api/useUsage';
import { receiveSubscription, selectIsPro } from '../store/subscriptionSlice';

/** Returns `submitReceipt(receipt)`, which stores the server's verdict and resolves to whether the user has Pro. */
export function useReceiptVerification() {
  const store = useStore();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();

  const { mutateAsync } = useMutation({
    // Mutations of one scope run in order, so a slow status refresh cannot overwrite a later purchase.
    scope: { id: 'receiptVerification' },
    async mutationFn(receipt) {
      const subscription = await verifyReceipt(apiClient, receipt);
      const hasChanged = subscription.isPro !== selectIsPro(store.getState());
      store.dispatch(receiveSubscription(subscription));
      if (hasChanged) queryClient.invalidateQueries({ queryKey: USAGE_QUERY_KEY });
      return subscription.isPro;
    },
  });
  return mutateAsync;
}
