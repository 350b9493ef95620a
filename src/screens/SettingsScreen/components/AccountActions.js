import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { useAccountActions } from '../useAccountActions';
import { SettingsSection } from './SettingsSection';

/** Sign out, and Delete account, which an anonymous user has too. */
export function AccountActions({ canSignOut }) {
  const { t } = useTranslation('settings');
  const { isSigningOut, isDeleting, confirmSignOut, confirmDeletion } = useAccountActions();
  return (
    <SettingsSection title={t('account.title')}>
      {canSignOut && (
        <ListRow
          icon="log-out-outline"
          title={t('signOut.action')}
          description={isSigningOut ? t('working') : undefined}
          isDisabled={isSigningOut || isDeleting}
          onPress={confirmSignOut}
        />
      )}
      <ListRow
        icon="trash-outline"
        isDestructive
        title={t('deleteAccount.action')}
        description={isDeleting ? t('working') : undefined}
        isDisabled={isSigningOut || isDeleting}
        onPress={confirmDeletion}
      />
    </SettingsSection>
  );
}
