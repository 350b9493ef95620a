import { useState } from 'react';

/** The index that selects a book's cover. */
export const COVER_INDEX = -1;

/** Holds the order of the sources and which of them is previewed. */
export function useBookOrder(initialSources) {
  const [sources, setSources] = useState(initialSources);
  const [selectedIndex, selectIndex] = useState(0);

  function moveSelectedSource(offset) {
    const reorderedSources = sources.filter((_, index) => index !== selectedIndex);
    reorderedSources.splice(selectedIndex + offset, 0, sources[selectedIndex]);
    setSources(reorderedSources);
    selectIndex(selectedIndex + offset);
  }

  return { sources, selectedIndex, selectIndex, moveSelectedSource };
}
