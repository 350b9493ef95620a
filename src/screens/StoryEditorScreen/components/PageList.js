import { shallowEqual, useSelector } from 'react-redux';

import { selectStoryPages } from '../../../store/storiesSlice';
import { usePageActions } from '../usePageActions';
import { PAGE_ROW_HEIGHT, PageRow } from './PageRow';
import { SortableList } from './SortableList';

const selectPageArtworkIds = (state, storyId) => selectStoryPages(state, storyId).map((page) => page.artworkId);

/** A story's pages, in an order that the user can change. */
export function PageList({ storyId, pages }) {
  const { colorPage, editCaption, movePage, openPageMenu } = usePageActions(storyId, pages);
  const artworkIds = useSelector((state) => selectPageArtworkIds(state, storyId), shallowEqual);

  const renderRow = (index, dragGesture) => (
    <PageRow
      page={pages[index]}
      pageNumber={index + 1}
      dragGesture={dragGesture}
      onColor={() => colorPage(index)}
      onEditCaption={() => editCaption(index)}
      onOpenMenu={() => openPageMenu(index)}
    />
  );
  return <SortableList ids={artworkIds} rowHeight={PAGE_ROW_HEIGHT} renderRow={renderRow} onMove={movePage} />;
}
