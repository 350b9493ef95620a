import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Illustration } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';

const CONSEQUENCES = [
  { key: 'server', icon: 'trash-outline', tint: 'coral' },
  { key: 'phone', icon: 'phone-portrait-outline', tint: 'green' },
  { key: 'subscription', icon: 'star-outline', tint: 'yellow' },
];

/** States what deleting the account does. Resolves to true when confirmed. */
export function DeleteAccountDialog({ isSignedIn, onResolve }) {
  const { t } = useTranslation('settings');
  const isCompact = useIsCompactWindow();
  const context = isSignedIn ? undefined : 'anonymous';
  return (
    <>
      {!isCompact && <Illustration name="deleteAccount" heightRatio={0.16} />}
      <AppText variant="subtitle" align="center">
        {t('deleteAccount.title')}
      </AppText>
      <View>
        {CONSEQUENCES.map(({ key, ...tile }) => (
          <ListRow
            key={key}
            {...tile}
            title={t(`deleteAccount.${key}.title`)}
            description={t(`deleteAccount.${key}.message`, { context })}
          />
        ))}
      </View>
      <Button label={t('deleteAccount.confirm')} variant="danger" onPress={() => onResolve(true)} />
      <Button label={t('common:cancel')} variant="secondary" onPress={() => onResolve(false)} />
    </>
  );
}
