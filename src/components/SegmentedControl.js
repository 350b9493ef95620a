import { StyleSheet, View } from 'react-native';

import { theme } from '../constants/theme';
import { Chip } from './Chip';

/** A pill with one selected option. `options` is a list of `{value, label, icon?}`. */
export function SegmentedControl({ options, value, onChange, style }) {
  return (
    <View role="radiogroup" style={[styles.track, style]}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: theme.radii.pill, backgroundColor: theme.colors.control },
  segment: { flexGrow: 1, flexShrink: 1 },
});
