import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { PressableScale } from '../../../components/PressableScale';
import { ProBadge } from '../../../components/ProBadge';
import { SectionHeader } from '../../../components/SectionHeader';
import { MAX_BOOK_PAGE_COUNT } from '../../../constants/limits';
import { theme } from '../../../constants/theme';
import { useIsPro } from '../../../hooks/useIsPro';
import { useProGate } from '../../../hooks/useProGate';
import { getRemainingPageCount } from '../../../store/storyThunks';

function SourceTile({ sourceKey, icon, tint, isLocked = false, onPress }) {
  const { t } = useTranslation('stories');
  const name = t(`editor.sources.${sourceKey}`);
  return (
    <PressableScale
      label={isLocked ? t('common:proFeature', { name }) : name}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: theme.tints[tint] }]}
    >
      <Icon name={icon} size={28} />
      <AppText variant="captionBold" align="center">
        {name}
      </AppText>
      {isLocked && <ProBadge isCompact style={styles.badge} />}
    </PressableScale>
  );
}

/** The three ways to add a page: a new scene, an existing artwork and, with Pro, a photo. */
export function PageSources({ story }) {
  const { t } = useTranslation('stories');
  const { navigate } = useNavigation();
  const isPro = useIsPro();
  const requirePro = useProGate();
  const storyId = story.id;

  async function addPhoto() {
    if (await requirePro('photo')) navigate('PhotoSource', { generation: { destination: { storyId, caption: '' } } });
  }

  if (getRemainingPageCount(story) <= 0) {
    return <Notice icon="book-outline" message={t('isFull', { maxPageCount: MAX_BOOK_PAGE_COUNT })} />;
  }
  return (
    <View style={styles.section}>
      <SectionHeader title={t(story.pages.length === 0 ? 'editor.firstPage' : 'editor.nextPage')} />
      <View style={styles.tiles}>
        <SourceTile sourceKey="scene" icon="sparkles" tint="violet" onPress={() => navigate('Scene', { storyId })} />
        <SourceTile
          sourceKey="artwork"
          icon="albums"
          tint="yellow"
          onPress={() => navigate('ArtworkPicker', { storyId })}
        />
        <SourceTile sourceKey="photo" icon="camera" tint="blue" isLocked={!isPro} onPress={addPhoto} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  tiles: { flexDirection: 'row', gap: 10 },
  tile: {
    flex: 1,
    paddingHorizontal: 4,
    paddingVertical: 16,
    borderRadius: theme.radii.card,
    alignItems: 'center',
    gap: 6,
  },
  badge: { position: 'absolute', top: -6, right: -5 },
});
