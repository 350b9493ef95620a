import { StyleSheet, View } from 'react-native';

import { theme } from '../constants/theme';

/** A white rounded surface. */
export function Card({ style, ...viewProps }) {
  return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.card,
    ...theme.shadows.card,
  },
});
