import { StyleSheet, View } from 'react-native';

import { theme } from '../constants/theme';
import { AppText } from './AppText';
import { SelectionMark } from './SelectionMark';

/** A card's position in a selection, shown in its corner. A `selectionIndex` of -1 shows an empty circle. */
export function SelectionNumber({ selectionIndex }) {
  if (selectionIndex < 0) return <SelectionMark isSelected={false} style={styles.mark} />;
  return (
    <View style={[styles.mark, styles.number]}>
      <AppText variant="captionBold" color="textInverse">
        {selectionIndex + 1}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', top: 8, left: 8 },
  number: {
    minWidth: 26,
    minHeight: 26,
    paddingHorizontal: 6,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.text,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
