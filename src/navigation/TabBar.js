import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { PressableScale } from '../components/PressableScale';
import { theme } from '../constants/theme';

const TAB_ICONS = { Home: 'home', Templates: 'grid', Library: 'albums', Settings: 'settings' };

/** The bottom tab bar. Its height follows the text size. */
export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();

  function openTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, routeIndex) => {
        const isSelected = routeIndex === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        const label = t(`tabs.${route.name}`);
        return (
          <PressableScale
            key={route.key}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => openTab(route)}
            style={styles.tab}
          >
            <Icon name={`${TAB_ICONS[route.name]}${isSelected ? '' : '-outline'}`} size={25} color={color} />
            <AppText variant="captionBold" color={color} numberOfLines={1} style={styles.label}>
              {label}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
    backgroundColor: theme.colors.card,
  },
  tab: { flex: 1, maxWidth: 150, paddingTop: 7, paddingBottom: 4, alignItems: 'center' },
  label: { fontSize: 11, lineHeight: 15 },
});
