import dayjs from 'dayjs';
import { useCallback, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectOwnerId, selectSignedInUserId } from '../store/accountSlice';
import { expireStaleSubscription, selectSubscription } from '../store/subscriptionSlice';
import { useForegroundEffect } from './useForegroundEffect';
import { useIsOnline } from './useIsOnline';
import { useReceiptVerification } from './useReceiptVerification';
import { useServices } from './useServices';

/**
 * Keeps the Pro status current: at launch, in the foreground, when the connection, the account or the store's receipt
 * changes, and when the cached status runs out.
 */
export function useSubscriptionRefresh() {
  const dispatch = useDispatch();
  const { billing } = useServices();
  const submitReceipt = useReceiptVerification();
  const isOnline = useIsOnline();
  const ownerId = useSelector(selectOwnerId);
  const signedInUserId = useSelector(selectSignedInUserId);
  const { validUntil } = useSelector(selectSubscription);

  const refreshSubscription = useCallback(async () => {
    try {
      const { receipt } = await billing.getStatus();
      await submitReceipt(receipt);
    } catch {
      dispatch(expireStaleSubscription());
    }
  }, [dispatch, billing, submitReceipt]);

  useEffect(() => {
    refreshSubscription();
  }, [refreshSubscription, isOnline, ownerId, signedInUserId]);
  useForegroundEffect(refreshSubscription);
  useEffect(() => billing.subscribe(refreshSubscription), [billing, refreshSubscription]);

  useEffect(() => {
    if (!validUntil) return undefined;
    const timer = setTimeout(refreshSubscription, dayjs(validUntil).add(1, 'second').diff());
    return () => clearTimeout(timer);
  }, [validUntil, refreshSubscription]);
}
