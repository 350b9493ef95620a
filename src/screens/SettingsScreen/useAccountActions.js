import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { useDialog } from '../../hooks/useDialog';
import { useErrorDialog } from '../../hooks/useErrorDialog';
import { useExclusiveCallback } from '../../hooks/useExclusiveCallback';
import { useParentalGate } from '../../hooks/useParentalGate';
import { useToast } from '../../hooks/useToast';
import { selectAccount, selectSignedInUserId } from '../../store/accountSlice';
import { deleteAccount, signOut } from '../../store/accountThunks';
import { selectPendingChanges } from '../../store/syncSlice';
import { DeleteAccountDialog } from './components/DeleteAccountDialog';

function useAccountMutation(thunk, successMessage) {
  const store = useStore();
  const showError = useErrorDialog();
  const showToast = useToast();
  return useMutation({
    mutationFn: () => store.dispatch(thunk()),
    onSuccess: () => showToast(successMessage),
    onError(error) {
      showError(error.code);
    },
  });
}

function getSignOutMessageOptions(state) {
  if (!selectSignedInUserId(state)) return { context: 'expired' };
  const count = selectPendingChanges(state).length;
  return count > 0 ? { context: 'unsynced', count } : {};
}

/** Returns the sign-out and deletion flows, each with its confirmation. */
export function useAccountActions() {
  const { t } = useTranslation('settings');
  const store = useStore();
  const navigation = useNavigation();
  const openDialog = useDialog();
  const passParentalGate = useParentalGate();
  const signOutMutation = useAccountMutation(signOut, t('signOut.done'));
  const deletionMutation = useAccountMutation(deleteAccount, t('deleteAccount.done'));

  const confirmSignOut = useExclusiveCallback(async () => {
    const isConfirmed = await openDialog(ConfirmDialog, {
      title: t('signOut.title'),
      message: `${t('signOut.message', getSignOutMessageOptions(store.getState()))} ${t('signOut.drafts')}`,
      confirmLabel: t('signOut.confirm'),
    });
    if (isConfirmed) signOutMutation.mutate();
  });

  async function offerSignIn() {
    const isAccepted = await openDialog(ConfirmDialog, {
      title: t('deleteAccount.expired.title'),
      message: t('deleteAccount.expired.message', { email: selectAccount(store.getState()).email }),
      confirmLabel: t('common:continue'),
    });
    if (isAccepted) navigation.navigate('SignIn');
  }

  const confirmDeletion = useExclusiveCallback(async () => {
    // The token of an expired session is anonymous, so it cannot delete the account.
    if (selectAccount(store.getState()).isSessionExpired) {
      await offerSignIn();
      return;
    }
    if (!(await passParentalGate())) return;
    const isSignedIn = selectSignedInUserId(store.getState()) !== null;
    if (await openDialog(DeleteAccountDialog, { isSignedIn })) deletionMutation.mutate();
  });

  return {
    isSigningOut: signOutMutation.isPending,
    isDeleting: deletionMutation.isPending,
    confirmSignOut,
    confirmDeletion,
  };
}
