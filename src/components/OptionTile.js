import { StyleSheet, View } from 'react-native';

import { theme } from '../constants/theme';
import { OptionLabel } from './OptionLabel';
import { PressableScale } from './PressableScale';
import { SelectionMark } from './SelectionMark';
import { SelectionRing } from './SelectionRing';

const TILE_SPACING = 6;

/** A square picture (`children`) with its `name` below, a quarter as wide as its `OptionGrid`. */
export function OptionTile({ name, isSelected, children, ...pressableProps }) {
  return (
    <PressableScale label={name} aria-checked={isSelected} style={styles.option} {...pressableProps}>
      <View style={styles.tile}>
        <View style={styles.picture}>{children}</View>
        {isSelected && <SelectionRing />}
        {isSelected && <SelectionMark isSelected style={styles.mark} />}
      </View>
      <OptionLabel isSelected={isSelected}>{name}</OptionLabel>
    </PressableScale>
  );
}

/** Rows of four `OptionTile`s. */
export const OptionGrid = (viewProps) => <View style={styles.grid} {...viewProps} />;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_SPACING },
  option: { width: '25%', padding: TILE_SPACING, gap: 6 },
  tile: { aspectRatio: 1, borderRadius: theme.radii.card, backgroundColor: theme.colors.card, ...theme.shadows.card },
  picture: { position: 'absolute', inset: 0, borderRadius: theme.radii.card, overflow: 'hidden' },
  mark: { position: 'absolute', top: -8, right: -8 },
});
