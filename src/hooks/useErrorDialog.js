import { useTranslation } from 'react-i18next';

import { MessageDialog } from '../components/dialogs/MessageDialog';
import { describeError } from '../constants/errorStates';
import { useDialog } from './useDialog';

/** Returns `showError(code)`, which explains an error code, such as `offline` or `storage_full`, in a sheet. */
export function useErrorDialog() {
  const { t } = useTranslation();
  const openDialog = useDialog();
  return (code, values) => openDialog(MessageDialog, describeError(t, code, values));
}
