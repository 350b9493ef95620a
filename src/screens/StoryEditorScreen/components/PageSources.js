import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { PressableScale } from '../../../components/PressableScale';
import { ProBadge } from '../../../components/ProBadge';
import { SectionHeader } from '../../../components/SectionHeader';
import { MAX_BOOK_PAGE_COUNT } from '../../../constants/limits';
import { theme } from '../../../constants/theme';
import { useActionMenu } from '../../../hooks/useActionMenu';
import { getRemainingPageCount } from '../../../store/storyThunks';
import { usePageSources } from '../usePageSources';

function SourceTile({ title, icon, tint, isLocked, onSelect }) {
  const { t } = useTranslation();
  return (
    <PressableScale
      label={isLocked ? t('proFeature', { name: title }) : title}
      onPress={onSelect}
      style={[styles.tile, { backgroundColor: theme.tints[tint] }]}
    >
      <Icon name={icon} size={28} />
      <AppText variant="captionBold" align="center">
        {title}
      </AppText>
      {isLocked && <ProBadge isCompact style={styles.badge} />}
    </PressableScale>
  );
}

/** The ways to add a page as tiles, or a notice when the story is full. */
export function PageSources({ story }) {
  const { t } = useTranslation('stories');
  const sources = usePageSources(story.id);
  if (getRemainingPageCount(story) <= 0) {
    return <Notice icon="book-outline" message={t('isFull', { maxPageCount: MAX_BOOK_PAGE_COUNT })} />;
  }
  return (
    <View style={styles.section}>
      <SectionHeader title={t(story.pages.length === 0 ? 'editor.firstPage' : 'editor.nextPage')} />
      <View style={styles.tiles}>
        {sources.map((source) => (
          <SourceTile key={source.title} {...source} />
        ))}
      </View>
    </View>
  );
}

/** Offers the ways to add a page in a menu, since a long story's tiles are off screen. Hidden when the story is full. */
export function AddPageButton({ story }) {
  const { t } = useTranslation('stories');
  const openActionMenu = useActionMenu();
  const actions = usePageSources(story.id).map(({ isLocked, ...action }) => ({
    ...action,
    accessory: isLocked && <ProBadge />,
  }));
  if (getRemainingPageCount(story) <= 0) return null;
  return (
    <Chip
      label={t('editor.addPage')}
      icon="add"
      onPress={() => openActionMenu(t('editor.addPage'), actions)}
      style={styles.addButton}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  tiles: { flexDirection: 'row', gap: 10 },
  tile: {
    flex: 1,
    paddingHorizontal: 2,
    paddingVertical: 14,
    borderWidth: 3,
    borderColor: theme.colors.card,
    borderRadius: theme.radii.card,
    alignItems: 'center',
    gap: 6,
    ...theme.shadows.card,
  },
  addButton: { backgroundColor: theme.colors.card, ...theme.shadows.card },
  badge: { position: 'absolute', top: -6, right: -5 },
});
