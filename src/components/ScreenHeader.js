import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { theme } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The header of a stack screen: a back (or, with `isModal`, close) button, a centered title and an `accessory`. */
export function ScreenHeader({ title, isModal = false, accessory, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? t('close') : t('back')}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.title}>
        {title ? (
          <AppText variant="heading" align="center" numberOfLines={1}>
            {title}
          </AppText>
        ) : null}
      </View>
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

/** The header of a tab: a large title, with `children` as its actions. */
export function TabHeader({ title, children }) {
  return (
    <View style={styles.header}>
      <AppText variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: theme.gutter, flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  accessory: { minWidth: theme.minTouchSize },
});
