import { useMemo } from 'react';

import { useTemplates } from '../api/useTemplates';
import { useIsOnline } from './useIsOnline';

/** `useTemplates`, limited to the templates that can be opened now (offline, the bundled ones), with their `categories`. */
export function useAvailableTemplates() {
  const { templates: allTemplates, ...queryState } = useTemplates();
  const isOnline = useIsOnline();
  const templates = useMemo(
    () => allTemplates.filter((template) => isOnline || template.loadPage),
    [allTemplates, isOnline],
  );
  const categories = useMemo(() => [...new Set(templates.map((template) => template.category))], [templates]);
  return { ...queryState, templates, categories, isOnline };
}
