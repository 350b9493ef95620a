import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { DrawingCanvas, useEditorStatus } from '../../../components/DrawingCanvas';
import { Illustration } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { ScreenFooter, ScreenFrame } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { theme } from '../../../constants/theme';
import { OUTLINE_COLOR } from '../../../engine/constants';
import { createClearOperation } from '../../../engine/operations';
import { useDoodleForm, useHasLines } from '../useDoodleForm';
import { DoodleDock } from './DoodleDock';

const TOOLS = {
  pen: { mode: 'brush', brushType: 'pen', color: OUTLINE_COLOR, size: 12 },
  eraser: { mode: 'brush', brushType: 'eraser', color: OUTLINE_COLOR, size: 60 },
};
const PAGE_INSETS = { top: 10, right: theme.gutter, bottom: 10, left: theme.gutter };

/** The Doodle screen once its sketch is open. */
export function DoodlePad({ editor }) {
  const { t } = useTranslation('doodle');
  const status = useEditorStatus(editor);
  const hasLines = useHasLines(editor, status.changeCount);
  const form = useDoodleForm(editor);
  const [toolName, setToolName] = useState('pen');
  const [isTouched, setIsTouched] = useState(false);

  // A sketch that changed after it was sent must stay when a variant of that generation is picked.
  const detachGeneration = () => form.updateDraft({ generationId: null });
  const undoButton = (
    <IconButton
      icon="arrow-undo"
      label={t('undo')}
      isDisabled={!status.canUndo}
      onPress={() => editor.undoOperation()}
    />
  );

  return (
    <ScreenFrame>
      <ScreenHeader title={t('title')} accessory={undoButton} />
      <View onTouchStart={() => setIsTouched(true)} style={styles.pad}>
        <DrawingCanvas
          editor={editor}
          tool={TOOLS[toolName]}
          label={t('canvas')}
          insets={PAGE_INSETS}
          isZoomEnabled={false}
          ignoresRestingHand
          onOperationApplied={detachGeneration}
        />
        {!hasLines && !isTouched && (
          <View style={styles.emptyPad}>
            <Illustration name="emptyDrafts" heightRatio={0.14} />
            <AppText color="textSecondary" align="center">
              {t('emptyPad')}
            </AppText>
          </View>
        )}
      </View>
      <ScreenFooter>
        {status.hasUnsavedChanges && <Notice icon="alert-circle" tint="coral" message={t('studio:errors.unsaved')} />}
        <DoodleDock
          form={form}
          hasLines={hasLines}
          toolName={toolName}
          onSelectTool={setToolName}
          onClear={() => editor.applyOperation(createClearOperation())}
        />
      </ScreenFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1 },
  emptyPad: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
