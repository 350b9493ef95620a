import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ScreenFrame } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { useAvailableTemplates } from '../../hooks/useAvailableTemplates';
import { DifficultyButton } from './components/DifficultyButton';
import { SelectionFooter } from './components/SelectionFooter';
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
      {selectedIds && <SelectionFooter matchingTemplates={filters.matchingTemplates} templateExport={templateExport} />}
    </ScreenFrame>
  );
}
