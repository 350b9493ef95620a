import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsPro } from '../../hooks/useIsPro';
import { useProGate } from '../../hooks/useProGate';

/** Returns the three ways to add a page: a new scene, an existing artwork and, with Pro, a photo. */
export function usePageSources(storyId) {
  const { t } = useTranslation('stories', { keyPrefix: 'editor.sources' });
  const { navigate } = useNavigation();
  const isPro = useIsPro();
  const requirePro = useProGate();

  async function addPhoto() {
    if (await requirePro('photo')) navigate('PhotoSource', { generation: { destination: { storyId, caption: '' } } });
  }

  return [
    { title: t('scene'), icon: 'sparkles', tint: 'violet', onSelect: () => navigate('Scene', { storyId }) },
    { title: t('artwork'), icon: 'albums', tint: 'yellow', onSelect: () => navigate('ArtworkPicker', { storyId }) },
    { title: t('photo'), icon: 'camera', tint: 'blue', isLocked: !isPro, onSelect: addPhoto },
  ];
}
