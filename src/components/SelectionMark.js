import { StyleSheet, View } from 'react-native';

import { theme } from '../constants/theme';
import { Icon } from './Icon';

/** A circle that holds a check mark when selected. */
export function SelectionMark({ isSelected, style }) {
  return (
    <View style={[styles.mark, isSelected && styles.selected, style]}>
      {isSelected && <Icon name="checkmark" size={16} color="textInverse" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 2,
    borderColor: theme.colors.disabled,
    backgroundColor: theme.colors.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { borderColor: theme.colors.text, backgroundColor: theme.colors.text },
});
