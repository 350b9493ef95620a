import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ScreenFrame } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { theme } from '../../constants/theme';
import { useAvailableTemplates } from '../../hooks/useAvailableTemplates';
import { DifficultyButton } from './components/DifficultyButton';
import { TemplateFilters } from './components/TemplateFilters';
import { TemplateGrid } from './components/TemplateGrid';
import { useTemplateExport } from './useTemplateExport';
import { useTemplateFilters } from './useTemplateFilters';

/** The template gallery. */
export function TemplatesScreen() {
  const { t } = useTranslation('templates');
  const catalog = useAvailableTemplates();
  const filters = useTemplateFilters(catalog.templates);
  const templateExport = useTemplateExport();
  const { selectedIds } = templateExport;

  return (
    <ScreenFrame>
      <TabHeader title={t('title')}>
        <DifficultyButton value={filters.difficulty} onChange={filters.setDifficulty} />
        <Chip label={selectedIds ? t('common:cancel') : t('select')} onPress={templateExport.toggleSelectionMode} />
      </TabHeader>
      <TemplateFilters filters={filters} catalog={catalog} />
      <TemplateGrid filters={filters} isLoading={catalog.isLoading} templateExport={templateExport} />
      {selectedIds && (
        <Button
          label={selectedIds.length === 0 ? t('selectionHint') : t('makeBook', { count: selectedIds.length })}
          isDisabled={selectedIds.length === 0}
          onPress={templateExport.exportSelection}
          style={styles.exportButton}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ exportButton: { marginHorizontal: theme.gutter, marginVertical: 8 } });
