import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { ArtworkCache } from '../../engine/export/ArtworkCache';
import { renderExportPreview } from '../../engine/export/renderExport';
import { useServices } from '../../hooks/useServices';
import { createId } from '../../services/ids';

/** Options for a query that computes on the phone: it runs offline, once, and is dropped when no longer shown. */
const LOCAL_QUERY_OPTIONS = { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 };

/** Returns the screen's `cache` of artworks, which is freed on unmount, and an `id` that keys its queries. */
export function useExportRenderer() {
  const services = useServices();
  const [renderer] = useState(() => ({ id: createId(), cache: new ArtworkCache(services) }));
  useEffect(
    () => () => {
      renderer.cache.releaseArtwork();
    },
    [renderer],
  );
  return renderer;
}

/** Queries `renderExportPreview`. The previous picture stays until the next is ready, and outdated ones are skipped. */
export function usePreview(renderer, job, { longEdge, sheetIndex = 0, isPaused = false }) {
  return useQuery({
    queryKey: ['exportPreview', renderer.id, job, sheetIndex, longEdge],
    queryFn: ({ signal }) => renderExportPreview(renderer.cache, job, { longEdge, sheetIndex, signal }),
    enabled: !isPaused,
    placeholderData: keepPreviousData,
    ...LOCAL_QUERY_OPTIONS,
  });
}
