import { StyleSheet, View } from 'react-native';

import { theme } from '../constants/theme';
import { CharacterPortrait } from './CharacterPortrait';

const MAX_PORTRAIT_COUNT = 3;

/** Overlapping round portraits of the first of `characters`. */
export function CharacterStack({ characters, size }) {
  return (
    <View style={styles.stack}>
      {characters.slice(0, MAX_PORTRAIT_COUNT).map((character, index) => (
        <CharacterPortrait
          key={character.id}
          character={character}
          size={size}
          style={[styles.portrait, index > 0 && { marginLeft: -size * 0.25 }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row' },
  portrait: { borderRadius: theme.radii.pill, borderWidth: 2, borderColor: theme.colors.text },
});
