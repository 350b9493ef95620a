import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { UNKNOWN_SPECIES_IMAGE } from '../constants/avatars';
import { getRecordColors } from '../constants/recordColors';
import { selectCharacterSheet } from '../store/charactersSlice';
import { StoredImage } from './StoredImage';

/** A square with a character's sheet, or with a placeholder while it has none. */
export function CharacterPortrait({ character, size, style }) {
  const sheet = useSelector((state) => selectCharacterSheet(state, character));
  const backgroundColor = getRecordColors(character.id).tint;
  return (
    <View style={[styles.frame, { width: size, height: size, backgroundColor }, style]}>
      {sheet ? (
        <StoredImage path={sheet.thumbnailUri} style={styles.image} />
      ) : (
        <Image source={UNKNOWN_SPECIES_IMAGE} alt="" style={[styles.image, styles.placeholder]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' }, image: { flex: 1 }, placeholder: { top: '8%' } });
