import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useExclusiveCallback } from '../../hooks/useExclusiveCallback';
import { useNavigationSnapshot } from '../../hooks/useNavigationSnapshot';
import { usePermissionRequest } from '../../hooks/usePermissionRequest';
import { usePhotoErrorDialog } from '../../hooks/usePhotoErrorDialog';
import { useServices } from '../../hooks/useServices';
import { replaceDraftPhoto, selectPhotoDraft } from '../../store/photoDraftSlice';
import { importPhoto } from '../../store/photoDraftThunks';

const ALTERNATIVE_SOURCES = { camera: 'photos', photos: 'camera' };

/** Returns the state and actions of the PhotoSource screen. A source is `camera` or `photos`, like its permission. */
export function usePhotoSourceState() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { params } = useRoute();
  const { photoPicker } = useServices();
  const { saveSnapshot, deleteSnapshot } = useNavigationSnapshot();
  const requestPermission = usePermissionRequest();
  const showError = usePhotoErrorDialog();
  const { photo, croppedPhoto } = useSelector(selectPhotoDraft);
  const [busySource, setBusySource] = useState(null);

  async function findPermittedSource(source) {
    const outcome = await requestPermission(source);
    if (outcome === 'alternative') return findPermittedSource(ALTERNATIVE_SOURCES[source]);
    return outcome === 'granted' ? source : null;
  }

  async function openPicker(source) {
    saveSnapshot();
    try {
      return await photoPicker.pickPhoto(source);
    } catch {
      showError(`${source}_unavailable`);
      return null;
    } finally {
      deleteSnapshot();
    }
  }

  const pickPhoto = useExclusiveCallback(async (preferredSource) => {
    const source = await findPermittedSource(preferredSource);
    if (!source) return;

    setBusySource(source);
    try {
      const pickedPhoto = await openPicker(source);
      if (!pickedPhoto) return;
      await dispatch(importPhoto(pickedPhoto));
      if (navigation.isFocused()) navigation.navigate('PhotoCrop', params);
    } catch (error) {
      showError(error.code);
    } finally {
      setBusySource(null);
    }
  });

  return {
    busySource,
    draftPath: (croppedPhoto ?? photo)?.path,
    pickPhoto,
    resumeDraft: () => navigation.navigate(croppedPhoto ? 'PhotoOptions' : 'PhotoCrop', params),
    discardDraft: () => dispatch(replaceDraftPhoto(null)),
  };
}
