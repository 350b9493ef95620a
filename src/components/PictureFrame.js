import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { theme } from '../constants/theme';

/** A decorative square picture in a white frame, turned by `rotationDegrees`. */
export function PictureFrame({ source, size, rotationDegrees = 0, style }) {
  const padding = Math.max(3, size * 0.025);
  const borderRadius = Math.min(theme.radii.sheet, size * 0.14);
  const frameStyle = {
    width: size,
    height: size,
    padding,
    borderRadius,
    transform: [{ rotate: `${rotationDegrees}deg` }],
  };
  return (
    <View style={[styles.frame, frameStyle, style]}>
      <Image source={source} alt="" style={[styles.image, { borderRadius: borderRadius - padding }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: theme.colors.card, ...theme.shadows.raised },
  image: { flex: 1 },
});
