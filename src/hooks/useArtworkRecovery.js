import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { selectArtworks } from '../store/artworksSlice';
import { recoverArtworks } from '../store/artworkThunks';
import { selectChildMode } from '../store/studioSlice';

/** Recovers artworks at launch. In child mode it reopens the latest, so closing the app does not skip the parental gate. */
export function useArtworkRecovery() {
  const store = useStore();
  const navigation = useNavigation();

  useEffect(() => {
    store.dispatch(recoverArtworks()).then(() => {
      const [latestArtwork] = selectArtworks(store.getState());
      if (latestArtwork && selectChildMode(store.getState()))
        navigation.navigate('Studio', { artworkId: latestArtwork.id });
    });
  }, [store, navigation]);
}
