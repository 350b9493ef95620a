import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../hooks/useToast';

/** Confirms each increase of `pageCount`, because a long story's new pages are off screen. */
export function usePageAddedToast(pageCount) {
  const { t } = useTranslation('stories');
  const showToast = useToast();
  const previousPageCount = useRef(pageCount);
  useEffect(() => {
    const count = pageCount - previousPageCount.current;
    previousPageCount.current = pageCount;
    if (count > 0) showToast(t('editor.pagesAdded', { count, pageCount }));
  }, [pageCount, showToast, t]);
}
