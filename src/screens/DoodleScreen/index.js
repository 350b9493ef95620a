import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useEditor } from '../../components/DrawingCanvas';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { describeError } from '../../constants/errorStates';
import { getSketchDirectory, prepareSketch } from '../../engine/sketch';
import { useServices } from '../../hooks/useServices';
import { selectDoodleDraft } from '../../store/doodleDraftSlice';
import { DoodlePad } from './components/DoodlePad';

function PadPlaceholder({ errorCode, onRetry }) {
  const { t } = useTranslation('doodle');
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      {errorCode ? (
        <EmptyState {...describeError(t, errorCode)} action={{ label: t('common:retry'), onPress: onRetry }} />
      ) : (
        <Skeleton style={styles.skeleton} />
      )}
    </Screen>
  );
}

function SketchEditor({ directory }) {
  const { editor, error, retryOpening } = useEditor(directory);
  return editor ? (
    <DoodlePad editor={editor} />
  ) : (
    <PadPlaceholder errorCode={error && 'unknown'} onRetry={retryOpening} />
  );
}

/** A pad for a rough sketch. Each stroke is saved at once, and the sketch stays until it has become a page. */
export function DoodleScreen() {
  const { files } = useServices();
  const { sketchNumber } = useSelector(selectDoodleDraft);
  // `sketchNumber` changes when a variant is picked, just before this screen closes.
  const [directory] = useState(getSketchDirectory(sketchNumber));
  const {
    mutate: prepareDirectory,
    isSuccess,
    error,
  } = useMutation({ mutationFn: () => prepareSketch(files, directory) });

  useEffect(() => {
    prepareDirectory();
  }, [prepareDirectory]);

  if (!isSuccess) return <PadPlaceholder errorCode={error && 'storage_full'} onRetry={prepareDirectory} />;
  return <SketchEditor directory={directory} />;
}

const styles = StyleSheet.create({ skeleton: { aspectRatio: 1 } });
