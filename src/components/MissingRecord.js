import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** Replaces a screen whose record was deleted while it was open. `namespace` is `characters`, `stories` or `studio`. */
export function MissingRecord({ namespace }) {
  const { t } = useTranslation(namespace);
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        illustration="emptySearch"
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('common:goBack'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
