import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { segmentPage } from '../../engine/export/sticker/segmentation';
import { findCutoutRegionIndex } from '../../engine/export/sticker/stickerDrawing';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

/** Edits the regions of a sticker. `regionIndexes` is null while the cut-out is the page's main subject. */
export function useStickerCutout({ cache }, source) {
  const { t } = useTranslation('export');
  const { haptics, rasterizer } = useServices();
  const showToast = useToast();
  const [history, setHistory] = useState([]);
  // A tap waits for the page, so it reads the selection from here rather than from the render that it started in.
  const latestHistory = useRef(history);

  function updateHistory(nextHistory) {
    latestHistory.current = nextHistory;
    setHistory(nextHistory);
  }

  const selectRegions = (regionIndexes) => updateHistory([...latestHistory.current, regionIndexes]);
  const runWithPage = (callback) =>
    cache
      .runWithArtwork(source, { isColored: false }, ({ page }) => callback(page))
      .catch(() => showToast(t('failed.title'), { isError: true }));

  async function toggleRegions(page, point, { includesGroup }) {
    const regionIndex = findCutoutRegionIndex(page, point);
    if (regionIndex === null) return;
    const { groups, subjectIndexes } = await segmentPage(rasterizer, page);
    const toggledIndexes = (includesGroup && groups.find((group) => group.includes(regionIndex))) || [regionIndex];
    const selectedIndexes = latestHistory.current.at(-1) ?? subjectIndexes;
    const otherIndexes = selectedIndexes.filter((index) => !toggledIndexes.includes(index));
    const nextIndexes = selectedIndexes.includes(regionIndex) ? otherIndexes : [...otherIndexes, ...toggledIndexes];
    if (nextIndexes.length === 0) {
      showToast(t('sticker.lastRegion'), { isError: true });
      return;
    }
    haptics.playImpact();
    selectRegions(nextIndexes);
  }

  return {
    regionIndexes: history.at(-1) ?? null,
    canUndo: history.length > 0,
    toggleRegionAt: (point) => runWithPage((page) => toggleRegions(page, point, { includesGroup: false })),
    toggleGroupAt: (point) => runWithPage((page) => toggleRegions(page, point, { includesGroup: true })),
    selectAllRegions: () => runWithPage((page) => selectRegions([...page.regions.keys()])),
    selectSubject: () => selectRegions(null),
    undoSelection: () => updateHistory(history.slice(0, -1)),
  };
}
