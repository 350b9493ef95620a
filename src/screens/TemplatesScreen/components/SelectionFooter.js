import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { TabFooter } from '../../../components/TabFooter';
import { useIsPro } from '../../../hooks/useIsPro';

/** The actions of selection mode. "Select all" adds the `matchingTemplates` that the user has access to. */
export function SelectionFooter({ matchingTemplates, templateExport: { selectedIds, addTemplates, exportSelection } }) {
  const { t } = useTranslation('templates');
  const isPro = useIsPro();
  const count = selectedIds.length;
  const remainingTemplates = matchingTemplates.filter(
    (template) => (isPro || !template.isPro) && !selectedIds.includes(template.id),
  );
  return (
    <TabFooter caption={!isPro && t('export:book.proHint')}>
      {remainingTemplates.length > 0 && (
        <Button
          label={t('selectAll')}
          variant="secondary"
          onPress={() => addTemplates(remainingTemplates)}
          style={styles.selectAllButton}
        />
      )}
      <Button
        label={t('exportSelection', { count })}
        isDisabled={count === 0}
        onPress={exportSelection}
        style={styles.exportButton}
      />
    </TabFooter>
  );
}

const styles = StyleSheet.create({
  selectAllButton: { paddingHorizontal: 16 },
  exportButton: { flex: 1, paddingHorizontal: 12 },
});
