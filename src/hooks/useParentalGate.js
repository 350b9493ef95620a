import { ParentalGateDialog } from '../components/dialogs/ParentalGateDialog';
import { useDialog } from './useDialog';

/** Returns a function that shows the parental gate and resolves to whether it was passed. */
export function useParentalGate() {
  const openDialog = useDialog();
  return async () => Boolean(await openDialog(ParentalGateDialog));
}
