import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { PressableScale } from '../../../components/PressableScale';
import { theme } from '../../../constants/theme';
import { selectTool, setColor } from '../../../store/studioSlice';
import { getColorName } from '../colorNames';

export const SWATCH_SIZE = 50;

/** A color that the user can select. The selected one has a ring. */
export function Swatch({ color, size = SWATCH_SIZE }) {
  const { t } = useTranslation('studio');
  const dispatch = useDispatch();
  const isSelected = useSelector((state) => selectTool(state).color === color);
  return (
    <PressableScale
      role="radio"
      testID={`swatch-${color}`}
      label={getColorName(t, color)}
      aria-checked={isSelected}
      onPress={() => dispatch(setColor(color))}
      style={[styles.ring, { width: size }, isSelected && styles.selectedRing]}
    >
      <View style={[styles.disc, { backgroundColor: color }]} />
    </PressableScale>
  );
}

/** A small swatch of a recently used color. */
export function RecentSwatch({ color }) {
  const { t } = useTranslation('studio');
  const dispatch = useDispatch();
  return (
    <PressableScale
      label={t('colors.recentColor', { name: getColorName(t, color) })}
      hitSlop={4}
      onPress={() => dispatch(setColor(color))}
      style={styles.recent}
    >
      <View style={[styles.disc, { backgroundColor: color }]} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  ring: { aspectRatio: 1, padding: 2, borderWidth: 3, borderColor: 'transparent', borderRadius: theme.radii.pill },
  selectedRing: { borderColor: theme.colors.text },
  disc: { flex: 1, borderWidth: 1, borderColor: 'rgba(34, 31, 51, 0.08)', borderRadius: theme.radii.pill },
  recent: { width: 36, height: 36, padding: 5 },
});
