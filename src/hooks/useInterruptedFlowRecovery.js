import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectDraftPhoto } from '../store/photoDraftSlice';
import { deleteUnusedPhotoFiles, discardStalePhotoDraft, importPhoto } from '../store/photoDraftThunks';
import { useNavigationSnapshot } from './useNavigationSnapshot';
import { usePhotoErrorDialog } from './usePhotoErrorDialog';
import { useServices } from './useServices';

/**
 * At launch, reopens the screens that the user left for the camera or Settings, and continues with a photo taken while
 * Android had destroyed the activity. Also deletes the files of a photo draft once it is finished or stale.
 */
export function useInterruptedFlowRecovery() {
  const dispatch = useDispatch();
  const rootNavigation = use(NavigationContainerRefContext);
  const { photoPicker } = useServices();
  const { restoreSnapshot } = useNavigationSnapshot();
  const showError = usePhotoErrorDialog();
  const hasDraft = useSelector(selectDraftPhoto) !== null;

  const resumeInterruptedFlow = useEffectEvent(async () => {
    try {
      await restoreSnapshot();
      const pickedPhoto = await photoPicker.getPendingPhoto();
      if (!pickedPhoto) return;
      await dispatch(importPhoto(pickedPhoto));
      const { name, params } = rootNavigation.getCurrentRoute();
      rootNavigation.navigate('PhotoCrop', name === 'PhotoSource' ? params : undefined);
    } catch (error) {
      showError(error.code);
    }
  });

  useEffect(() => {
    dispatch(discardStalePhotoDraft());
    resumeInterruptedFlow();
  }, [dispatch]);

  useEffect(() => {
    if (!hasDraft) dispatch(deleteUnusedPhotoFiles());
  }, [dispatch, hasDraft]);
}
