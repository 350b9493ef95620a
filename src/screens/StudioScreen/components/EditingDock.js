import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { PressableScale } from '../../../components/PressableScale';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { ToolPicker } from '../../../components/ToolPicker';
import { theme } from '../../../constants/theme';
import { selectTool, setBrushType, updateTool } from '../../../store/studioSlice';
import { useStudioLayout } from '../useStudioLayout';
import { BrushSettings, BrushSizeRow } from './BrushSettings';
import { PaletteHeader, PaletteRow } from './PaletteRow';

const MODE_ICONS = { fill: 'color-fill', brush: 'brush' };
const BRUSH_TYPES = ['pen', 'marker', 'crayon', 'airbrush', 'eraser'];

function ClipToRegionSwitch() {
  const { t } = useTranslation('studio');
  const dispatch = useDispatch();
  const { clipToRegion } = useSelector(selectTool);
  return (
    <PressableScale
      role="switch"
      label={t('clipToRegion')}
      aria-checked={clipToRegion}
      onPress={() => dispatch(updateTool({ clipToRegion: !clipToRegion }))}
      style={[styles.clipSwitch, clipToRegion && styles.checkedClipSwitch]}
    >
      <Icon
        name={clipToRegion ? 'checkmark-circle' : 'ellipse-outline'}
        color={clipToRegion ? 'success' : 'textSecondary'}
      />
      <AppText variant="label" numberOfLines={2} style={styles.clipLabel}>
        {t('clipToRegion')}
      </AppText>
    </PressableScale>
  );
}

/** The dock's content while coloring: the mode, the brushes and the palette. */
export function EditingDock({ studio, onOpenColors, onOpenOptions }) {
  const { t } = useTranslation('studio');
  const dispatch = useDispatch();
  const { hasSideDock, isNarrow, isShort } = useStudioLayout();
  const tool = useSelector(selectTool);
  const hasRoomForIcons = useWindowDimensions().fontScale <= 1 || !isNarrow;
  const isBrushMode = tool.mode === 'brush';
  const modeOptions = Object.entries(MODE_ICONS).map(([value, icon]) => ({
    value,
    icon: hasRoomForIcons ? icon : undefined,
    label: t(`modes.${value}`),
  }));

  const eyedropperButton = (
    <IconButton
      icon="eyedrop"
      role="switch"
      variant={studio.isEyedropperActive ? 'primary' : 'control'}
      label={t('eyedropper.label')}
      aria-checked={studio.isEyedropperActive}
      onPress={studio.toggleEyedropper}
    />
  );

  return (
    <>
      <View style={styles.modeRow}>
        <SegmentedControl
          options={modeOptions}
          value={tool.mode}
          onChange={(mode) => dispatch(updateTool({ mode }))}
          style={styles.modes}
        />
        {isBrushMode ? (
          <ClipToRegionSwitch />
        ) : (
          <>
            {eyedropperButton}
            <IconButton
              icon="color-wand"
              variant="control"
              label={t('autoColor.label')}
              onPress={studio.runAutoColor}
            />
          </>
        )}
      </View>
      {isBrushMode && (
        <ToolPicker
          toolNames={BRUSH_TYPES}
          selectedName={tool.brushType}
          color={tool.color}
          height={isShort ? theme.minTouchSize : undefined}
          hasLabels={!isShort}
          onSelect={(brushType) => dispatch(setBrushType(brushType))}
          style={styles.tools}
        />
      )}
      {isBrushMode &&
        (hasSideDock ? (
          <BrushSettings accessory={eyedropperButton} />
        ) : (
          <BrushSizeRow onOpenSettings={onOpenOptions} accessory={eyedropperButton} />
        ))}
      {!(isBrushMode && isShort) && <PaletteHeader onOpenPalettes={() => onOpenColors('palettes')} />}
      <PaletteRow onOpenWheel={() => onOpenColors('wheel')} />
    </>
  );
}

const styles = StyleSheet.create({
  modeRow: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 4 },
  modes: { marginRight: 'auto' },
  tools: { marginBottom: 4 },
  clipSwitch: {
    flexShrink: 1,
    minHeight: theme.minTouchSize,
    paddingHorizontal: 12,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
  checkedClipSwitch: { backgroundColor: theme.tints.green },
  clipLabel: { flexShrink: 1, lineHeight: 17 },
});
