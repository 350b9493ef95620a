import { StyleSheet, View } from 'react-native';

import { theme } from '../constants/theme';

const RING_OFFSET = 4;

/** The outline around a selected card. It is positioned outside its parent and does not affect layout. */
export function SelectionRing() {
  return <View style={styles.ring} />;
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    inset: -RING_OFFSET,
    borderWidth: 2.5,
    borderColor: theme.colors.text,
    borderRadius: theme.radii.card + RING_OFFSET,
    pointerEvents: 'none',
  },
});
