import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { TabFooter } from '../../../components/TabFooter';
import { theme } from '../../../constants/theme';

function SelectionBar({ recordType, selection: { selectedIds, selectedRecords }, onDelete }) {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const count = selectedIds.length;
  const deleteProps = {
    label: t('actions.delete'),
    icon: 'trash-outline',
    isDisabled: count === 0,
    onPress: () => onDelete(selectedRecords),
  };
  return (
    <TabFooter>
      <AppText variant="label" aria-live="polite" style={styles.count}>
        {count === 0 ? t('selection.hint') : t('selection.count', { count })}
      </AppText>
      {recordType === 'artwork' ? (
        <>
          <IconButton {...deleteProps} style={styles.deleteButton} />
          <Button
            label={t(count === 1 ? 'actions.export' : 'actions.makeBook')}
            isDisabled={count === 0}
            onPress={() => navigation.navigate('Export', { artworkIds: selectedIds })}
            style={styles.exportButton}
          />
        </>
      ) : (
        <Button {...deleteProps} variant="danger" />
      )}
    </TabFooter>
  );
}

/** The actions for a selection or, under a list of characters or stories, the button that creates one. */
export function LibraryFooter({ library: { tab, recordType, records, selection }, onCreate, onDelete }) {
  const { t } = useTranslation('library');
  if (selection.selectedIds) return <SelectionBar recordType={recordType} selection={selection} onDelete={onDelete} />;
  if (recordType === 'artwork' || records.length === 0) return null;
  return (
    <TabFooter>
      <Button label={t(`empty.${tab}.action`)} icon="add" onPress={onCreate} style={styles.createButton} />
    </TabFooter>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1, minWidth: 60 },
  deleteButton: { width: theme.buttonHeight, height: theme.buttonHeight },
  exportButton: { flexShrink: 1, paddingHorizontal: 18 },
  createButton: { flex: 1 },
});
