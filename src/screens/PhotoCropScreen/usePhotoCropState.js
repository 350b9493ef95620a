import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useDispatch } from 'react-redux';

import { PAGE_ASPECT_RATIOS } from '../../constants/pages';
import { useExclusiveCallback } from '../../hooks/useExclusiveCallback';
import { usePhotoErrorDialog } from '../../hooks/usePhotoErrorDialog';
import { cropDraftPhoto } from '../../store/photoDraftThunks';

const INITIAL_VIEWPORT = { zoom: 1, centerX: 0, centerY: 0 };

/** Returns the `pageLayout` that cuts the least off `photo`. */
function findClosestLayout({ width, height }) {
  const getMismatch = (pageLayout) => Math.abs(Math.log(width / height / PAGE_ASPECT_RATIOS[pageLayout]));
  return Object.keys(PAGE_ASPECT_RATIOS).sort((first, second) => getMismatch(first) - getMismatch(second))[0];
}

/** Returns the state and actions of the crop screen. Gestures change `viewport`, a shared value, without a render. */
export function usePhotoCropState(photo) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { params } = useRoute();
  const showError = usePhotoErrorDialog();

  const viewport = useSharedValue(INITIAL_VIEWPORT);
  const [pageLayout, setPageLayout] = useState(() => findClosestLayout(photo));
  const [quarterTurnCount, setQuarterTurnCount] = useState(0);
  const [tiltDegrees, setTiltDegrees] = useState(0);
  const [isSaving, setIsSaving] = useState(false);
  const aspectRatio = PAGE_ASPECT_RATIOS[pageLayout];
  const rotationDegrees = quarterTurnCount * 90 + tiltDegrees;

  function resetCrop() {
    viewport.set(INITIAL_VIEWPORT);
    setPageLayout(findClosestLayout(photo));
    setQuarterTurnCount(0);
    setTiltDegrees(0);
  }

  const saveCrop = useExclusiveCallback(async () => {
    setIsSaving(true);
    try {
      await dispatch(cropDraftPhoto({ ...viewport.get(), aspectRatio, rotationDegrees }, pageLayout));
      if (navigation.isFocused()) navigation.navigate('PhotoOptions', params);
    } catch (error) {
      showError(error.code);
    } finally {
      setIsSaving(false);
    }
  });

  return {
    viewport,
    pageLayout,
    aspectRatio,
    rotationDegrees,
    tiltDegrees,
    isSaving,
    setPageLayout,
    setTiltDegrees,
    rotatePhoto: () => setQuarterTurnCount((count) => count + 1),
    resetCrop,
    saveCrop,
  };
}
