import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DrawingCanvas } from '../../../components/DrawingCanvas';
import { useArtworkAutosave } from '../useArtworkAutosave';
import { PAGE_MARGIN } from '../useStudioLayout';
import { useStudioState } from '../useStudioState';
import { ChildModeDock, ChildModeTopBar } from './ChildModeControls';
import { ColorSheet } from './ColorSheet';
import { Confetti } from './Confetti';
import { DockPanel } from './DockPanel';
import { EditingDock } from './EditingDock';
import { OptionsSheet } from './OptionsSheet';
import { usePicturePicker } from './PicturePicker';
import { ResultDock } from './ResultDock';
import { StatusNotices } from './StatusNotices';
import { BackButton, EditingTopBar, TOP_BAR_HEIGHT, TopBar } from './TopBar';

/** The Studio for an open editor: a full-screen canvas, with the top bar, the dock and the sheets over it. */
export function Workspace({ editor, artwork }) {
  const { t } = useTranslation('studio');
  const navigation = useNavigation();
  const safeInsets = useSafeAreaInsets();
  const canvasRef = useRef(null);
  const studio = useStudioState(editor, artwork, canvasRef);
  const pickNextPicture = usePicturePicker();
  const [dockInsets, setDockInsets] = useState(null);
  const [noticeHeight, setNoticeHeight] = useState(0);
  const [isOptionsSheetOpen, setIsOptionsSheetOpen] = useState(false);
  const [isColorSheetOpen, setIsColorSheetOpen] = useState(false);
  const [colorTab, setColorTab] = useState('palettes');
  useArtworkAutosave(editor, artwork.id);

  const openOptions = () => setIsOptionsSheetOpen(true);
  const openExport = () => navigation.navigate('Export', { artworkIds: [artwork.id] });

  function openColors(tab) {
    setColorTab(tab);
    setIsColorSheetOpen(true);
  }

  function renderCanvas() {
    const top = safeInsets.top + TOP_BAR_HEIGHT;
    const sides = { left: safeInsets.left + PAGE_MARGIN, right: dockInsets.right + PAGE_MARGIN };
    return (
      <>
        <DrawingCanvas
          ref={canvasRef}
          editor={editor}
          tool={studio.activeTool}
          label={t('canvasLabel', { title: artwork.title })}
          insets={{ ...sides, top: top + noticeHeight + PAGE_MARGIN, bottom: dockInsets.bottom + PAGE_MARGIN }}
          isZoomEnabled={!studio.childMode}
          ignoresRestingHand={studio.childMode}
          highlightedRegionIndexes={studio.highlightedRegionIndexes}
          onOperationApplied={studio.handleOperationApplied}
          onSamplePoint={studio.sampleColor}
        />
        <StatusNotices studio={studio} position={{ ...sides, top }} onResize={setNoticeHeight} />
      </>
    );
  }

  function renderTopBar() {
    if (studio.childMode) return <ChildModeTopBar />;
    if (studio.isShowingResult) return <TopBar leading={<BackButton />} />;
    return <EditingTopBar studio={studio} onOpenOptions={openOptions} onExport={openExport} />;
  }

  function renderDock() {
    if (studio.childMode) return <ChildModeDock studio={studio} onOpenPictures={pickNextPicture} />;
    if (studio.isShowingResult)
      return <ResultDock title={artwork.title} onExport={openExport} onResume={studio.resumeColoring} />;
    return <EditingDock studio={studio} onOpenColors={openColors} onOpenOptions={openOptions} />;
  }

  return (
    <>
      {dockInsets && renderCanvas()}
      {renderTopBar()}
      <DockPanel onResize={setDockInsets}>{renderDock()}</DockPanel>
      {studio.isShowingResult && <Confetti />}
      <OptionsSheet studio={studio} isOpen={isOptionsSheetOpen} onClose={() => setIsOptionsSheetOpen(false)} />
      <ColorSheet
        isOpen={isColorSheetOpen}
        tab={colorTab}
        onChangeTab={setColorTab}
        onClose={() => setIsColorSheetOpen(false)}
      />
    </>
  );
}
