import Slider from '@react-native-community/slider';
import { colord } from 'colord';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { TextInputDialog } from '../../../components/dialogs/TextInputDialog';
import { theme } from '../../../constants/theme';
import { useDialog } from '../../../hooks/useDialog';
import { applyWheelColors, savePalette, selectSavedPalettes, selectTool, setColor } from '../../../store/studioSlice';
import { createHarmonyColors, formatColor, HARMONY_ROTATIONS } from '../harmonies';
import { ColorWheel } from './ColorWheel';
import { HexCodeField } from './HexCodeField';
import { PaletteBar } from './PaletteBar';

const MAX_PALETTE_NAME_LENGTH = 24;
const WHEEL_SIZE_RANGE = { min: 140, max: 260 };
/** The window height that the sheet's other rows and the space above it need. */
const RESERVED_HEIGHT = 470;

/** HSV values are rounded, so the exact color is kept beside them. */
const parseBaseColor = (color) => ({ color, hsv: colord(color).toHsv() });

/** Builds a palette of five colors from the wheel, a harmony and a hex code. */
export function WheelTab({ onDone }) {
  const { t } = useTranslation('studio');
  const dispatch = useDispatch();
  const openDialog = useDialog();
  const { height } = useWindowDimensions();
  const toolColor = useSelector(selectTool).color;
  const savedPaletteCount = useSelector(selectSavedPalettes).length;
  const [base, setBase] = useState(() => parseBaseColor(toolColor));
  const [harmony, setHarmony] = useState('triadic');
  const [selectedIndex, setSelectedIndex] = useState(0);
  const colors = createHarmonyColors(base.color, harmony);

  function changeBase(nextBase) {
    setBase(nextBase);
    setSelectedIndex(0);
  }

  const changeHsv = (hsv) => changeBase({ hsv, color: formatColor(hsv) });

  function applyPalette(paletteAction) {
    dispatch(paletteAction);
    dispatch(setColor(colors[selectedIndex]));
    onDone();
  }

  async function nameAndSavePalette() {
    const name = await openDialog(TextInputDialog, {
      title: t('colors.savePalette'),
      label: t('colors.paletteName'),
      initialText: t('colors.defaultPaletteName', { number: savedPaletteCount + 1 }),
      maxLength: MAX_PALETTE_NAME_LENGTH,
    });
    if (name) applyPalette(savePalette({ name, colors }));
  }

  return (
    <>
      <ColorWheel
        hsv={base.hsv}
        harmonyRotations={HARMONY_ROTATIONS[harmony]}
        size={Math.max(WHEEL_SIZE_RANGE.min, Math.min(WHEEL_SIZE_RANGE.max, height - RESERVED_HEIGHT))}
        onChange={changeHsv}
      />
      <View style={styles.brightness}>
        <LinearGradient
          colors={['#000000', formatColor({ ...base.hsv, v: 100 })]}
          start={[0, 0]}
          end={[1, 0]}
          style={styles.brightnessTrack}
        />
        <Slider
          accessibilityLabel={t('colors.brightness')}
          maximumValue={100}
          step={1}
          tapToSeek
          value={base.hsv.v}
          onValueChange={(brightness) => changeHsv({ ...base.hsv, v: brightness })}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor={theme.colors.card}
          thumbSize={20}
          style={styles.brightnessSlider}
        />
      </View>
      <ChipRow>
        {Object.keys(HARMONY_ROTATIONS).map((option) => (
          <Chip
            key={option}
            label={t(`colors.harmonies.${option}`)}
            isSelected={option === harmony}
            onPress={() => setHarmony(option)}
          />
        ))}
      </ChipRow>
      <PaletteBar colors={colors} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
      <View style={styles.row}>
        <View style={styles.hexCode}>
          <HexCodeField color={colors[selectedIndex]} onChange={(color) => changeBase(parseBaseColor(color))} />
        </View>
        <Button
          label={t('colors.savePalette')}
          variant="secondary"
          onPress={nameAndSavePalette}
          style={styles.saveButton}
        />
      </View>
      <Button label={t('colors.apply')} onPress={() => applyPalette(applyWheelColors(colors))} />
    </>
  );
}

const styles = StyleSheet.create({
  brightness: { marginVertical: -6 },
  brightnessTrack: { position: 'absolute', left: 0, right: 0, top: 8, bottom: 8, borderRadius: 14 },
  brightnessSlider: { height: theme.minTouchSize, marginHorizontal: 4 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  hexCode: { flex: 1 },
  saveButton: { maxWidth: '50%', paddingHorizontal: 18 },
});
