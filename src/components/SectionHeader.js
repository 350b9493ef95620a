import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

/** A section title, with a "See all" link when `onSeeAll` is given. */
export function SectionHeader({ title, onSeeAll }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <AppText variant="heading" style={styles.title}>
        {title}
      </AppText>
      {onSeeAll && (
        <PressableScale label={t('seeAllOf', { title })} hitSlop={12} onPress={onSeeAll}>
          <AppText variant="label" color="textSecondary">
            {t('seeAll')}
          </AppText>
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
