import { StyleSheet, View } from 'react-native';
import { interpolate } from 'react-native-reanimated';

import { theme } from '../../constants/theme';

const BAR_COUNT = 23;
const LEVEL_RANGE_DB = [-55, -8];
const BAR_HEIGHT_RANGE = [6, 60];

/** The most recent microphone levels as bars that move to the left. */
export function LevelMeter({ samples, isActive }) {
  const levels = Array.from(
    { length: BAR_COUNT },
    (_, index) => samples.at(index - BAR_COUNT)?.levelDb ?? LEVEL_RANGE_DB[0],
  );
  return (
    <View aria-hidden style={styles.meter}>
      {levels.map((levelDb, index) => (
        <View
          key={index}
          testID="level-bar"
          style={[
            styles.bar,
            !isActive && styles.inactiveBar,
            { height: interpolate(levelDb, LEVEL_RANGE_DB, BAR_HEIGHT_RANGE, 'clamp') },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    height: 84,
    borderRadius: theme.radii.card,
    backgroundColor: theme.tints.coral,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
  bar: { width: 6, borderRadius: 3, backgroundColor: theme.colors.accent },
  inactiveBar: { opacity: 0.35 },
});
