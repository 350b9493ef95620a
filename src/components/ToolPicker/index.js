import { Canvas, Group, Path } from '@shopify/react-native-skia';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, withSpring } from 'react-native-reanimated';

import { OptionLabel } from '../OptionLabel';
import { PressableScale } from '../PressableScale';
import { theme } from '../../constants/theme';
import { TOOL_DRAWING_SIZE, TOOL_DRAWINGS } from './toolDrawings';

/** How far an unselected tool is lowered, in the drawing's units. */
const UNSELECTED_OFFSET = 13;
const SPRING_CONFIG = theme.spring;

function ToolDrawing({ name, color, centerX, scale, isSelected }) {
  const offset = useDerivedValue(() => withSpring(isSelected ? 0 : UNSELECTED_OFFSET, SPRING_CONFIG));
  const left = centerX - (scale * TOOL_DRAWING_SIZE.width) / 2;
  const offsetTransform = useDerivedValue(() => [{ translateY: offset.get() }]);
  return (
    <Group transform={[{ translateX: left }, { scale }]}>
      <Group transform={offsetTransform}>
        {TOOL_DRAWINGS[name].map(({ path, fill = color }) => (
          <Group key={path}>
            <Path path={path} color={fill} />
            <Path path={path} color={theme.colors.text} style="stroke" strokeWidth={2.2} strokeJoin="round" />
          </Group>
        ))}
      </Group>
    </Group>
  );
}

const ToolDrawings = memo(function ToolDrawings({ toolNames, selectedName, color, width, height }) {
  return (
    <Canvas colorSpace="srgb" style={{ position: 'absolute', width, height, pointerEvents: 'none' }}>
      {toolNames.map((name, index) => (
        <ToolDrawing
          key={name}
          name={name}
          color={color}
          centerX={(width * (index + 0.5)) / toolNames.length}
          scale={height / TOOL_DRAWING_SIZE.height}
          isSelected={name === selectedName}
        />
      ))}
    </Canvas>
  );
});

/** A row of tool pictures in `color`, all on one canvas. The selected tool is raised and underlined. */
export function ToolPicker({
  toolNames,
  selectedName,
  color,
  height = TOOL_DRAWING_SIZE.height,
  hasLabels,
  onSelect,
  style,
}) {
  const { t } = useTranslation('studio');
  const [width, setWidth] = useState(0);
  return (
    <View role="radiogroup" onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={[styles.row, style]}>
      {width > 0 && (
        <ToolDrawings toolNames={toolNames} selectedName={selectedName} color={color} width={width} height={height} />
      )}
      {toolNames.map((name) => {
        const isSelected = name === selectedName;
        return (
          <PressableScale
            key={name}
            role="radio"
            label={t(`tools.${name}`)}
            aria-checked={isSelected}
            onPress={() => onSelect(name)}
            style={styles.tool}
          >
            <View style={[styles.underline, { marginTop: height }, isSelected && styles.selectedUnderline]} />
            {hasLabels && (
              <OptionLabel isSelected={isSelected} adjustsFontSizeToFit>
                {t(`tools.${name}`)}
              </OptionLabel>
            )}
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tool: { flex: 1, gap: 2 },
  underline: { height: 2, marginHorizontal: 4, borderRadius: 1, backgroundColor: theme.colors.border },
  selectedUnderline: { backgroundColor: theme.colors.text },
});
