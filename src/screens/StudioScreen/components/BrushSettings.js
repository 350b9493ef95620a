import Slider from '@react-native-community/slider';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { PressableScale } from '../../../components/PressableScale';
import { theme } from '../../../constants/theme';
import { MAX_BRUSH_SIZE, MIN_BRUSH_SIZE } from '../../../engine/constants';
import { selectTool, updateTool } from '../../../store/studioSlice';
import { ToolPreview } from './ToolPreview';

/** A slider moves in whole numbers, which are the tool's value times `factor`. */
const SETTING_RANGES = {
  size: { factor: 1, minimumValue: MIN_BRUSH_SIZE, maximumValue: MAX_BRUSH_SIZE, step: 1 },
  opacity: { factor: 100, minimumValue: 10, maximumValue: 100, step: 5 },
};

/** While the thumb moves, values go to `onPreview(tool)`. The store, which is persisted, gets only the last one. */
function SettingSlider({ setting, previewedTool, onPreview }) {
  const { t } = useTranslation('studio');
  const dispatch = useDispatch();
  const tool = useSelector(selectTool);
  const isSliding = useRef(false);
  const { factor, ...range } = SETTING_RANGES[setting];
  const shownValue = Math.round((previewedTool ?? tool)[setting] * factor);

  function changeValue(sliderValue) {
    const changes = { [setting]: sliderValue / factor };
    onPreview(isSliding.current ? { ...tool, ...changes } : null);
    if (!isSliding.current) dispatch(updateTool(changes));
  }

  function setSliding(nextIsSliding, sliderValue) {
    isSliding.current = nextIsSliding;
    changeValue(sliderValue);
  }

  return (
    <>
      <Slider
        {...range}
        accessibilityLabel={t(setting)}
        tapToSeek
        value={Math.round(tool[setting] * factor)}
        onSlidingStart={(sliderValue) => setSliding(true, sliderValue)}
        onValueChange={changeValue}
        onSlidingComplete={(sliderValue) => setSliding(false, sliderValue)}
        minimumTrackTintColor={theme.colors.text}
        maximumTrackTintColor={theme.colors.borderStrong}
        thumbTintColor={theme.colors.text}
        thumbSize={24}
        style={styles.slider}
      />
      <AppText variant="label" align="center" style={styles.value}>
        {setting === 'opacity' ? t('percentage', { value: shownValue }) : shownValue}
      </AppText>
    </>
  );
}

/** A sample stroke with the size and opacity sliders. */
export function BrushSettings({ accessory }) {
  const { t } = useTranslation('studio');
  const tool = useSelector(selectTool);
  const [previewedTool, setPreviewedTool] = useState(null);
  return (
    <View>
      <View style={[styles.row, styles.previewRow]}>
        <ToolPreview tool={previewedTool ?? tool} />
        {accessory}
      </View>
      {Object.keys(SETTING_RANGES).map((setting) => (
        <View key={setting} style={styles.row}>
          <AppText variant="label" style={styles.label}>
            {t(setting)}
          </AppText>
          <SettingSlider setting={setting} previewedTool={previewedTool} onPreview={setPreviewedTool} />
        </View>
      ))}
    </View>
  );
}

/** The dock's size slider. A sample stroke floats above it while it moves, and the dot opens the other settings. */
export function BrushSizeRow({ onOpenSettings, accessory }) {
  const { t } = useTranslation('studio');
  const tool = useSelector(selectTool);
  const [previewedTool, setPreviewedTool] = useState(null);
  const diameter = 4 + (previewedTool ?? tool).size / 2;
  const backgroundColor = tool.brushType === 'eraser' ? theme.colors.card : tool.color;
  return (
    <View>
      <View style={styles.row}>
        <PressableScale label={t('brushSettings')} onPress={onOpenSettings} style={styles.dotButton}>
          <View style={[styles.dot, { width: diameter, height: diameter, backgroundColor, opacity: tool.opacity }]} />
        </PressableScale>
        <SettingSlider setting="size" previewedTool={previewedTool} onPreview={setPreviewedTool} />
        {accessory}
      </View>
      {previewedTool && <ToolPreview tool={previewedTool} style={styles.floatingPreview} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  previewRow: { justifyContent: 'center' },
  label: { minWidth: 60 },
  slider: { flex: 1, height: theme.minTouchSize },
  value: { minWidth: 38 },
  dotButton: {
    width: theme.minTouchSize,
    aspectRatio: 1,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { borderRadius: theme.radii.pill },
  floatingPreview: { position: 'absolute', bottom: theme.minTouchSize + 6, ...theme.shadows.raised },
});
