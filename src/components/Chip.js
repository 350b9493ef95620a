import { ScrollView, StyleSheet } from 'react-native';

import { theme } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

/** A small pill. With `isSelected` (true or false) it is a radio option; without, a button. */
export function Chip({ label, icon, isSelected, accessibilityLabel = label, style, ...pressableProps }) {
  const color = isSelected ? 'textInverse' : 'text';
  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : 'radio'}
      label={accessibilityLabel}
      aria-checked={isSelected}
      hitSlop={3}
      style={[styles.chip, isSelected && styles.selected, pressableProps.isDisabled && styles.disabled, style]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

/** A horizontally scrolling row of chips that extends into its parent's gutters. */
export function ChipRow({ ref, gap = 8, children }) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={[styles.rowContent, { gap }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 38,
    paddingHorizontal: 13,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  selected: { backgroundColor: theme.colors.text },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -theme.gutter },
  rowContent: { paddingHorizontal: theme.gutter, paddingVertical: 3 },
});
