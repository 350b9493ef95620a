import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { EmptyState, Illustration } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { MissingRecord } from '../../components/MissingRecord';
import { PendingGenerations } from '../../components/PendingGenerations';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TintBackground } from '../../components/TintBackground';
import { getRecordColors } from '../../constants/recordColors';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { useRecordActions } from '../../hooks/useRecordActions';
import { selectGenerations } from '../../store/generationsSlice';
import { selectStory, selectStoryPages } from '../../store/storiesSlice';
import { PageList } from './components/PageList';
import { AddPageButton, PageSources } from './components/PageSources';
import { StorySummary } from './components/StorySummary';
import { usePageAddedToast } from './usePageAddedToast';

/** Edits a story's title, characters and pages. Every change is saved at once. */
export function StoryEditorScreen({ navigation, route }) {
  const { t } = useTranslation('library');
  const { storyId } = route.params;
  const story = useSelector((state) => selectStory(state, storyId));
  const pages = useSelector((state) => selectStoryPages(state, storyId));
  const generations = useSelector(selectGenerations).filter(({ destination }) => destination?.storyId === storyId);
  const { openRecordMenu, renameRecord } = useRecordActions('story', navigation.goBack);
  const isCompact = useIsCompactWindow();
  usePageAddedToast(pages.length);
  if (!story) return <MissingRecord namespace="stories" />;

  const headerActions = (
    <View style={styles.buttons}>
      {pages.length > 0 && <AddPageButton story={story} />}
      <IconButton
        icon="ellipsis-horizontal"
        label={t('menuLabel', { title: story.title })}
        onPress={() => openRecordMenu(story)}
      />
    </View>
  );
  const footer = pages.length > 0 && (
    <View style={styles.buttons}>
      <Button
        label={t('actions.makeBook')}
        variant="secondary"
        onPress={() => navigation.navigate('Export', { storyId })}
        style={styles.button}
      />
      <Button
        label={t('actions.read')}
        icon="book"
        onPress={() => navigation.navigate('StoryReader', { storyId })}
        style={styles.button}
      />
    </View>
  );

  return (
    <Screen
      background={<TintBackground color={getRecordColors(storyId).tint} />}
      header={<ScreenHeader accessory={headerActions} />}
      footer={footer}
    >
      <StorySummary story={story} onRename={() => renameRecord(story)} />
      <PendingGenerations generations={generations} />
      {pages.length > 0 && <PageList storyId={storyId} pages={pages} />}
      <PageSources story={story} />
      {pages.length === 0 && isCompact && <Illustration name="emptyStories" />}
      {pages.length === 0 && !isCompact && (
        <EmptyState
          illustration="emptyStories"
          illustrationHeightRatio={0.19}
          title={t('empty.stories.title')}
          message={t('stories:editor.emptyMessage')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 10 },
  button: { flex: 1, paddingHorizontal: 12 },
});
