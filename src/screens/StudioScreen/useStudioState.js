import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useEditorStatus } from '../../components/DrawingCanvas';
import { applyAutoColor } from '../../engine/autoColor';
import { createClearOperation } from '../../engine/operations';
import { useExclusiveCallback } from '../../hooks/useExclusiveCallback';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { editArtwork } from '../../store/artworksSlice';
import {
  addRecentColor,
  selectChildMode,
  selectPalette,
  selectTool,
  setChildMode,
  setColor,
} from '../../store/studioSlice';

const CHILD_MODE_TOOL = { fillStyle: 'solid', brushType: 'crayon', size: 52, opacity: 1, clipToRegion: true };
const EYEDROPPER_TOOL = { mode: 'eyedropper' };

/** Returns the uncolored regions after each change, or null while `isEnabled` is false. */
function useUncoloredRegions(editor, changeCount, isEnabled) {
  const [regionIndexes, setRegionIndexes] = useState(null);
  if (!isEnabled && regionIndexes) setRegionIndexes(null);

  useEffect(() => {
    let isCurrent = true;
    const showResult = (result) => isCurrent && setRegionIndexes(result);
    if (isEnabled) editor.findUncoloredRegions().then(showResult, () => showResult(null));
    return () => {
      isCurrent = false;
    };
  }, [editor, changeCount, isEnabled]);

  return regionIndexes;
}

/** The state and actions of the Studio for one open artwork. `canvasRef` is the ref of its `DrawingCanvas`. */
export function useStudioState(editor, artwork, canvasRef) {
  const { t } = useTranslation('studio');
  const dispatch = useDispatch();
  const { haptics, crashReports } = useServices();
  const showToast = useToast();
  const status = useEditorStatus(editor);
  const selectedTool = useSelector(selectTool);
  const palette = useSelector(selectPalette);
  const childMode = useSelector(selectChildMode);
  // The eyedropper is active for as long as the tool that it suspended is still the selected one.
  const [suspendedTool, setSuspendedTool] = useState(null);
  const [isHighlightEnabled, setIsHighlightEnabled] = useState(false);
  const [statusBeforeFinish, setStatusBeforeFinish] = useState(null);

  const isShowingResult = statusBeforeFinish !== null;
  const hasAllTools = !childMode && !isShowingResult;
  const isEyedropperActive = hasAllTools && suspendedTool === selectedTool;
  const highlightedRegionIndexes = useUncoloredRegions(editor, status.changeCount, hasAllTools && isHighlightEnabled);

  function getActiveTool() {
    if (isShowingResult) return null;
    if (childMode) return { ...selectedTool, ...CHILD_MODE_TOOL };
    return isEyedropperActive ? EYEDROPPER_TOOL : selectedTool;
  }

  function reportFailure(error) {
    crashReports.reportError(error);
    showToast(t('errors.action'), { isError: true });
  }

  const runAutoColor = useExclusiveCallback(() =>
    applyAutoColor(editor, palette.colors).then((hasColored) => {
      if (hasColored) haptics.playSuccess();
      else showToast(t('autoColor.nothingLeft'));
    }, reportFailure),
  );

  const setArtworkStatus = (artworkStatus) =>
    dispatch(editArtwork({ id: artwork.id, changes: { status: artworkStatus } }));

  return {
    status,
    childMode,
    activeTool: getActiveTool(),
    isEyedropperActive,
    isHighlightEnabled,
    isShowingResult,
    highlightedRegionIndexes,
    setIsHighlightEnabled,
    runAutoColor,
    undoOperation: () => editor.undoOperation(),
    redoOperation: () => editor.redoOperation(),
    retryRasterization: () => editor.scheduleRasterization(),
    toggleEyedropper: () => setSuspendedTool(isEyedropperActive ? null : selectedTool),
    sampleColor(point) {
      haptics.playSelection();
      setSuspendedTool(null);
      editor.readColor(point).then((color) => dispatch(setColor(color)), reportFailure);
    },
    handleOperationApplied({ type, color }) {
      if (type === 'fill') haptics.playImpact();
      if (color) dispatch(addRecentColor(color));
    },
    clearColorLayer() {
      editor.applyOperation(createClearOperation());
      showToast(t('options.cleared'));
    },
    enterChildMode() {
      canvasRef.current?.fitPage();
      dispatch(setChildMode(true));
    },
    finishArtwork() {
      setStatusBeforeFinish(artwork.status);
      if (artwork.status !== 'finished') setArtworkStatus('finished');
      haptics.playSuccess();
      canvasRef.current?.fitPage();
      canvasRef.current?.startReveal();
    },
    resumeColoring() {
      if (artwork.status !== statusBeforeFinish) setArtworkStatus(statusBeforeFinish);
      setStatusBeforeFinish(null);
    },
  };
}
