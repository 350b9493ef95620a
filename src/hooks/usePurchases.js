import { useReceiptVerification } from './useReceiptVerification';
import { useServices } from './useServices';

const STORE_ERROR_OUTCOMES = { purchase_cancelled: 'cancelled', billing_unavailable: 'unavailable' };

/**
 * Returns `purchasePlan(planId)` and `restorePurchases()`. Neither rejects: each resolves to a key of `outcomes` in the
 * `paywall` locale file, where `purchased` and `restored` mean that the user has Pro.
 */
export function usePurchases() {
  const { billing } = useServices();
  const submitReceipt = useReceiptVerification();

  async function purchasePlan(planId) {
    try {
      const { receipt } = await billing.purchase(planId);
      // The store has charged the user by now, so a failed verification must not read as a failed purchase.
      const isPro = await submitReceipt(receipt).catch(() => false);
      return isPro ? 'purchased' : 'unverified';
    } catch (error) {
      return STORE_ERROR_OUTCOMES[error.code] ?? 'purchaseFailed';
    }
  }

  async function restorePurchases() {
    try {
      const { receipt } = await billing.restore();
      return (await submitReceipt(receipt)) ? 'restored' : 'nothingToRestore';
    } catch (error) {
      return STORE_ERROR_OUTCOMES[error.code] ?? 'restoreFailed';
    }
  }

  return { purchasePlan, restorePurchases };
}
