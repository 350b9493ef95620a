import { colord } from 'colord';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { theme } from '../../../constants/theme';
import { getColorName } from '../colorNames';

/** Colors as one continuous bar. With `onSelect(index)`, each is a radio option. */
export function PaletteBar({ colors, selectedIndex, onSelect, style }) {
  const { t } = useTranslation('studio');

  function renderSegment(color, index) {
    const segmentStyle = [styles.segment, { backgroundColor: color }];
    if (!onSelect) return <View key={index} style={segmentStyle} />;
    const isSelected = index === selectedIndex;
    return (
      <PressableScale
        key={index}
        role="radio"
        label={getColorName(t, color)}
        aria-checked={isSelected}
        onPress={() => onSelect(index)}
        style={segmentStyle}
      >
        {isSelected && <Icon name="checkmark" color={colord(color).isDark() ? 'textInverse' : 'text'} />}
      </PressableScale>
    );
  }

  return <View style={[styles.bar, style]}>{colors.map(renderSegment)}</View>;
}

const styles = StyleSheet.create({
  bar: { height: 50, flexDirection: 'row', borderRadius: theme.radii.tile, overflow: 'hidden' },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
