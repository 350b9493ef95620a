import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { MAX_BOOK_PAGE_COUNT } from '../../constants/limits';
import { ExportEditor } from './components/ExportEditor';
import { useExportSources } from './useExportSources';

function ExportRefusal({ action, ...emptyStateProps }) {
  return (
    <Screen header={<ScreenHeader isModal />} footer={<Button {...action} />}>
      <EmptyState {...emptyStateProps} />
    </Screen>
  );
}

/** Route parameters: one of `artworkIds`, `storyId`, `templateIds` and `variant`, and optionally the first `format`. */
export function ExportScreen({ route, navigation }) {
  const { t } = useTranslation('export');
  const { sources: allSources, story } = useExportSources(route.params);
  const [sources, setSources] = useState(allSources);

  if (sources.length === 0) {
    return (
      <ExportRefusal
        illustration="emptyStories"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: navigation.goBack }}
      />
    );
  }
  if (sources.length > MAX_BOOK_PAGE_COUNT) {
    const counts = { pageCount: sources.length, maxPageCount: MAX_BOOK_PAGE_COUNT };
    const truncateSources = () => setSources(sources.slice(0, MAX_BOOK_PAGE_COUNT));
    return (
      <ExportRefusal
        illustration="printer"
        title={t('tooManyPages.title')}
        message={t('tooManyPages.message', counts)}
        action={{ label: t('tooManyPages.action', counts), onPress: truncateSources }}
      />
    );
  }
  return <ExportEditor sources={sources} story={story} requestedFormat={route.params.format} />;
}
