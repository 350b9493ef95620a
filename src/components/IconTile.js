import { StyleSheet, View } from 'react-native';

import { theme } from '../constants/theme';
import { Icon } from './Icon';

/** An icon on a rounded square in a `theme.tints` color. */
export function IconTile({ icon, tint, color }) {
  return (
    <View style={[styles.tile, { backgroundColor: theme.tints[tint] ?? theme.colors.control }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 42, height: 42, borderRadius: theme.radii.tile, alignItems: 'center', justifyContent: 'center' },
});
