import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { ConfirmDialog } from '../components/dialogs/ConfirmDialog';
import { TextInputDialog } from '../components/dialogs/TextInputDialog';
import { formatCopyTitle, formatList } from '../constants/formatting';
import { selectCharacters } from '../store/charactersSlice';
import { RECORD_TYPES } from '../store/recordTypes';
import { selectStories } from '../store/storiesSlice';
import { useActionMenu } from './useActionMenu';
import { useDialog } from './useDialog';
import { useErrorDialog } from './useErrorDialog';
import { useToast } from './useToast';

/** Returns a sentence for the stories, and one for the characters, that use any of `artworkIds`. */
function describeArtworkReferences(t, state, artworkIds) {
  const titles = selectStories(state)
    .filter(({ pages }) => pages.some((page) => artworkIds.includes(page.artworkId)))
    .map(({ title }) => t('list.quoted', { title }));
  const names = selectCharacters(state)
    .filter(({ sheetArtworkId }) => artworkIds.includes(sheetArtworkId))
    .map(({ name }) => name);
  return [
    titles.length > 0 && t('deletion.affectedStories', { count: artworkIds.length, titles: formatList(titles) }),
    names.length > 0 && t('deletion.affectedCharacters', { names: formatList(names) }),
  ].filter(Boolean);
}

/** Returns the rename, delete and menu dialogs of a `RECORD_TYPES` type. `onDelete` runs before a confirmed deletion. */
export function useRecordActions(recordType, onDelete) {
  const { t } = useTranslation('library');
  const { dispatch, getState } = useStore();
  const openDialog = useDialog();
  const openActionMenu = useActionMenu();
  const showError = useErrorDialog();
  const showToast = useToast();
  const { titleField, maxTitleLength, selectRecords, editRecord, duplicateRecord, deleteRecords } =
    RECORD_TYPES[recordType];

  async function renameRecord(record) {
    const title = await openDialog(TextInputDialog, {
      title: t('actions.rename'),
      label: t(`titleLabel.${recordType}`),
      initialText: record[titleField],
      maxLength: maxTitleLength,
    });
    if (title && title !== record[titleField])
      dispatch(editRecord({ id: record.id, changes: { [titleField]: title } }));
  }

  async function copyRecord(record) {
    const usedTitles = selectRecords(getState()).map((otherRecord) => otherRecord[titleField]);
    const title = formatCopyTitle(record[titleField], usedTitles, maxTitleLength);
    try {
      await dispatch(duplicateRecord(record, title));
      showToast(t('duplicated', { title }));
    } catch {
      showError('storage_full');
    }
  }

  async function confirmDeletion(records) {
    const ids = records.map(({ id }) => id);
    const values = { count: records.length, title: records[0][titleField] };
    const references = recordType === 'artwork' ? describeArtworkReferences(t, getState(), ids) : [];
    const isConfirmed = await openDialog(ConfirmDialog, {
      title: t(`deletion.${recordType}.title`, values),
      message: [t(`deletion.${recordType}.message`, values), ...references].join(' '),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDelete();
    dispatch(deleteRecords(ids));
  }

  /** Opens the record's menu, where `leadingActions` come before Rename, Duplicate and Delete. */
  const openRecordMenu = (record, leadingActions = []) =>
    openActionMenu(record[titleField], [
      ...leadingActions,
      { title: t('actions.rename'), icon: 'text', tint: 'yellow', onSelect: () => renameRecord(record) },
      { title: t('actions.duplicate'), icon: 'copy-outline', tint: 'green', onSelect: () => copyRecord(record) },
      {
        title: t('actions.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onSelect: () => confirmDeletion([record]),
      },
    ]);

  return { renameRecord, confirmDeletion, openRecordMenu };
}
