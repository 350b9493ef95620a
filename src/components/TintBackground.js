import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { theme } from '../constants/theme';

/** A gradient from `color` at the top of a screen to the background color. */
export function TintBackground({ color }) {
  return (
    <LinearGradient colors={[color, theme.colors.background]} locations={[0.1, 0.55]} style={StyleSheet.absoluteFill} />
  );
}
