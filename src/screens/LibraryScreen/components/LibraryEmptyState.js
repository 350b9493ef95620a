import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { EmptyState } from '../../../components/EmptyState';
import { LIBRARY_TABS, selectLibraryRecords } from '../libraryQuery';

const TAB_ILLUSTRATIONS = {
  drafts: 'emptyDrafts',
  finished: 'emptyFinished',
  characters: 'emptyCharacters',
  stories: 'emptyStories',
};

const selectFirstMatchingTab = (state, query) =>
  Object.keys(LIBRARY_TABS)
    .map((tab) => ({ tab, matchCount: selectLibraryRecords(state, { tab, query }).length }))
    .find(({ matchCount }) => matchCount > 0);

function NoMatch({ library: { tab, query, setTab, setQuery } }) {
  const { t } = useTranslation('library');
  const match = useSelector((state) => selectFirstMatchingTab(state, query), shallowEqual);
  const action = match
    ? { label: t('noMatch.showTab', { ...match, tab: t(`tabs.${match.tab}`) }), onPress: () => setTab(match.tab) }
    : { label: t('noMatch.showAll'), onPress: () => setQuery('') };
  return (
    <EmptyState
      illustration="emptySearch"
      title={t('noMatch.title')}
      message={t('noMatch.message', { query: query.trim() })}
      action={action}
    />
  );
}

/** The state of a tab without records, or without a match for the search. */
export function LibraryEmptyState({ library, onCreate }) {
  const { t } = useTranslation('library');
  const { tab, query } = library;
  if (query.trim() !== '') return <NoMatch library={library} />;
  return (
    <EmptyState
      illustration={TAB_ILLUSTRATIONS[tab]}
      title={t(`empty.${tab}.title`)}
      message={t(`empty.${tab}.message`)}
      action={{ label: t(`empty.${tab}.action`), onPress: onCreate }}
    />
  );
}
