import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { PressableScale } from '../../../components/PressableScale';
import { ToolPicker } from '../../../components/ToolPicker';
import { CHILD_MODE_PALETTE } from '../../../constants/palettes';
import { theme } from '../../../constants/theme';
import { useExclusiveCallback } from '../../../hooks/useExclusiveCallback';
import { useParentalGate } from '../../../hooks/useParentalGate';
import { selectTool, setChildMode, updateTool } from '../../../store/studioSlice';
import { useStudioLayout } from '../useStudioLayout';
import { Swatch } from './Swatch';
import { TopBar } from './TopBar';

const TOOL_NAMES = ['fill', 'crayon'];

/** The top bar in child mode: only a lock. It and Android's back button both lead to the parental gate. */
export function ChildModeTopBar() {
  const { t } = useTranslation('studio');
  const dispatch = useDispatch();
  const showParentalGate = useParentalGate();
  const leaveChildMode = useExclusiveCallback(async () => {
    if (await showParentalGate()) dispatch(setChildMode(false));
  });
  usePreventRemove(true, leaveChildMode);
  return (
    <TopBar
      leading={
        <IconButton icon="lock-closed" variant="floating" label={t('childMode.leave')} onPress={leaveChildMode} />
      }
    />
  );
}

function LargeButton({ icon, tint, size, isDisabled, ...pressableProps }) {
  const backgroundColor = isDisabled ? theme.colors.control : theme.tints[tint];
  return (
    <PressableScale
      isDisabled={isDisabled}
      style={[styles.largeButton, { width: size, height: size, backgroundColor }]}
      {...pressableProps}
    >
      <Icon name={icon} size={size / 2} color={isDisabled ? 'disabled' : 'text'} />
    </PressableScale>
  );
}

/** The dock's content in child mode, with no words: undo, two tools, the picture picker and large swatches. */
export function ChildModeDock({ studio, onOpenPictures }) {
  const { t } = useTranslation('studio');
  const dispatch = useDispatch();
  const { hasSideDock, hasWideDock, isShort } = useStudioLayout();
  const { mode, color } = useSelector(selectTool);
  const phoneControlSize = isShort ? 56 : 68;
  const controlSize = hasWideDock ? 88 : phoneControlSize;
  const swatchSize = hasSideDock ? '33%' : '16.5%';

  return (
    <>
      <View style={styles.toolRow}>
        <LargeButton
          icon="arrow-undo"
          tint="blue"
          size={controlSize}
          label={t('undo')}
          isDisabled={!studio.status.canUndo}
          onPress={studio.undoOperation}
        />
        <ToolPicker
          toolNames={TOOL_NAMES}
          selectedName={mode === 'fill' ? 'fill' : 'crayon'}
          color={color}
          height={controlSize * 1.25}
          onSelect={(toolName) => dispatch(updateTool({ mode: toolName === 'fill' ? 'fill' : 'brush' }))}
          style={styles.tools}
        />
        <LargeButton
          icon="images"
          tint="yellow"
          size={controlSize}
          label={t('childMode.nextPage')}
          onPress={onOpenPictures}
        />
      </View>
      <View role="radiogroup" style={styles.swatchGrid}>
        {CHILD_MODE_PALETTE.colors.map((swatchColor) => (
          <Swatch key={swatchColor} color={swatchColor} size={swatchSize} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  largeButton: { borderRadius: theme.radii.pill, alignItems: 'center', justifyContent: 'center' },
  toolRow: { marginBottom: 8, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
  tools: { flex: 1, maxWidth: 280 },
  swatchGrid: { marginHorizontal: -8, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
