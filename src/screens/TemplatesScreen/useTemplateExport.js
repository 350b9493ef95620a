import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_BOOK_PAGE_COUNT } from '../../constants/limits';
import { useBackButton } from '../../hooks/useBackButton';
import { useProGate } from '../../hooks/useProGate';
import { useToast } from '../../hooks/useToast';

/** Prints one template, or several as a book. `selectedIds` is in the order chosen, and null outside selection mode. */
export function useTemplateExport() {
  const { t } = useTranslation('templates');
  const navigation = useNavigation();
  const requirePro = useProGate();
  const showToast = useToast();
  const [selectedIds, setSelectedIds] = useState(null);
  useBackButton(selectedIds !== null, () => setSelectedIds(null));

  const checkAccess = async (template) => !template.isPro || requirePro('template');

  function addTemplates(templates) {
    const nextIds = [...selectedIds, ...templates.map((template) => template.id)];
    if (nextIds.length > MAX_BOOK_PAGE_COUNT) {
      showToast(t('bookIsFull', { maxPageCount: MAX_BOOK_PAGE_COUNT }), { isError: true });
    }
    setSelectedIds(nextIds.slice(0, MAX_BOOK_PAGE_COUNT));
  }

  async function toggleTemplate(template) {
    if (selectedIds.includes(template.id)) {
      setSelectedIds(selectedIds.filter((id) => id !== template.id));
    } else if (await checkAccess(template)) {
      addTemplates([template]);
    }
  }

  async function printTemplate(template) {
    if (await checkAccess(template)) navigation.navigate('Export', { templateIds: [template.id] });
  }

  return {
    selectedIds,
    addTemplates,
    toggleTemplate,
    printTemplate,
    toggleSelectionMode: () => setSelectedIds(selectedIds ? null : []),
    exportSelection: () => navigation.navigate('Export', { templateIds: selectedIds }),
  };
}
