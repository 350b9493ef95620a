import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { theme } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** The lock on a Pro feature. `isCompact` omits the word. */
export function ProBadge({ isCompact = false, style }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.badge, !isCompact && styles.wide, style]}>
      <Icon name="lock-closed" size={12} />
      {!isCompact && <AppText variant="captionBold">{t('pro')}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 24,
    minHeight: 24,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.pro,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  wide: { paddingHorizontal: 8 },
});
