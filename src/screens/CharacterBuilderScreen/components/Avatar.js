import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { ACCESSORIES, SPECIES_IMAGES, UNKNOWN_SPECIES_IMAGE } from '../../../constants/avatars';

/** A decorative picture of `species` with its `accessories`. It fills its parent. */
export function Avatar({ species, accessories = [], style }) {
  const accessoryKeys = Object.keys(ACCESSORIES).filter((key) => accessories.includes(key));
  return (
    <View style={[styles.avatar, style]}>
      <Image source={SPECIES_IMAGES[species] ?? UNKNOWN_SPECIES_IMAGE} alt="" style={StyleSheet.absoluteFill} />
      {accessoryKeys.map((key) => (
        <Image key={key} source={ACCESSORIES[key].image} alt="" style={StyleSheet.absoluteFill} />
      ))}
    </View>
  );
}

/** An `Avatar` that is enlarged and cropped at the shoulders, for an `OptionTile`. */
export const AvatarCloseUp = (avatarProps) => <Avatar {...avatarProps} style={styles.closeUp} />;

const styles = StyleSheet.create({
  avatar: { flex: 1 },
  closeUp: { top: '8%', transform: [{ scale: 1.12 }] },
});
