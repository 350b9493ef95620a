import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { TextInputDialog } from '../../components/dialogs/TextInputDialog';
import { MAX_CAPTION_LENGTH } from '../../constants/limits';
import { countCharacters } from '../../constants/validation';
import { useActionMenu } from '../../hooks/useActionMenu';
import { useDialog } from '../../hooks/useDialog';
import { moveStoryPage, removeStoryPage, setStoryCaption } from '../../store/storyThunks';

const CAPTION_INPUT_HEIGHT = 96;

/** Returns the actions on a story's pages. Each takes an index into `pages`, the result of `selectStoryPages`. */
export function usePageActions(storyId, pages) {
  const { t } = useTranslation('stories');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openDialog = useDialog();
  const openActionMenu = useActionMenu();

  const colorPage = (index) => navigation.navigate('Studio', { artworkId: pages[index].artworkId });
  const movePage = (index, targetIndex) =>
    dispatch(moveStoryPage(storyId, pages[index].artworkId, pages[targetIndex].artworkId));

  /** Dismissing the sheet keeps the typed text: it is saved or, when too long, shown again. */
  async function editCaption(index, initialText = pages[index].caption) {
    let typedText;
    const savedText = await openDialog(TextInputDialog, {
      title: t('page.captionLabel', { pageNumber: index + 1 }),
      label: t('scene.label'),
      placeholder: t('page.captionExample'),
      initialText,
      minLength: 0,
      maxLength: MAX_CAPTION_LENGTH,
      multiline: true,
      inputStyle: { minHeight: CAPTION_INPUT_HEIGHT },
      onChange: (event) => (typedText = event.nativeEvent.text.trim()),
    });
    const caption = savedText ?? typedText;
    if (caption === undefined) return;
    if (countCharacters(caption) > MAX_CAPTION_LENGTH) await editCaption(index, caption);
    else dispatch(setStoryCaption(storyId, pages[index].artworkId, caption));
  }

  async function removePage(index) {
    const { artworkId, caption } = pages[index];
    const confirmation = {
      title: t('page.removeTitle', { pageNumber: index + 1 }),
      message: t('page.removeMessage'),
      confirmLabel: t('page.confirmRemove'),
      isDestructive: true,
    };
    if (caption === '' || (await openDialog(ConfirmDialog, confirmation)))
      dispatch(removeStoryPage(storyId, artworkId));
  }

  function openPageMenu(index) {
    const lastIndex = pages.length - 1;
    const createMoveAction = (key, icon, targetIndex) => ({
      title: t(`page.${key}`),
      icon,
      tint: 'blue',
      onSelect: () => movePage(index, targetIndex),
    });
    return openActionMenu(t('page.title', { pageNumber: index + 1 }), [
      { title: t('reader.color'), icon: 'color-palette-outline', tint: 'violet', onSelect: () => colorPage(index) },
      { title: t('page.editCaption'), icon: 'text', tint: 'yellow', onSelect: () => editCaption(index) },
      index > 1 && createMoveAction('moveFirst', 'play-skip-back-outline', 0),
      index > 0 && createMoveAction('moveEarlier', 'arrow-up', index - 1),
      index < lastIndex && createMoveAction('moveLater', 'arrow-down', index + 1),
      index < lastIndex - 1 && createMoveAction('moveLast', 'play-skip-forward-outline', lastIndex),
      { title: t('page.remove'), icon: 'close', isDestructive: true, onSelect: () => removePage(index) },
    ]);
  }

  return { colorPage, editCaption, movePage, openPageMenu };
}
