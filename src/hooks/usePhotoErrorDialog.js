import { useTranslation } from 'react-i18next';

import { MessageDialog } from '../components/dialogs/MessageDialog';
import { useDialog } from './useDialog';
import { useErrorDialog } from './useErrorDialog';

const ERROR_ILLUSTRATIONS = { camera_unavailable: 'camera', photos_unavailable: 'photos', photo_unreadable: 'error' };

/** Returns `showError(code)`, which adds the photo flow's error codes to those of `useErrorDialog`. */
export function usePhotoErrorDialog() {
  const { t } = useTranslation('photo');
  const openDialog = useDialog();
  const showCommonError = useErrorDialog();

  return (code) =>
    code in ERROR_ILLUSTRATIONS
      ? openDialog(MessageDialog, {
          illustration: ERROR_ILLUSTRATIONS[code],
          title: t(`errors.${code}.title`),
          message: t(`errors.${code}.message`),
        })
      : showCommonError(code);
}
