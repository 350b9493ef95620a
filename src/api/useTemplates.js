import { useQuery } from '@tanstack/react-query';

import { BUNDLED_TEMPLATES } from '../../assets/templates';
import { PERSISTED_QUERY_OPTIONS } from './queryClient';
import { listTemplates } from './templatesApi';
import { useApiClient } from './useApiClient';

const STALE_TIME_MS = 60 * 60 * 1000;
const bundledTemplatesById = new Map(BUNDLED_TEMPLATES.map((template) => [template.id, template]));

const addBundledFiles = (templates) =>
  templates.map((template) => ({ ...bundledTemplatesById.get(template.id), ...template }));

/**
 * Returns the template catalog, which is cached across launches. Until the server has answered once, `templates` holds
 * the bundled ones and `hasCatalog` is false. A bundled template has `imageSource` and `loadPage`.
 */
export function useTemplates() {
  const apiClient = useApiClient();
  const { data, isLoading, isError, refetch } = useQuery({
    queryKey: ['templates'],
    queryFn: () => listTemplates(apiClient),
    select: addBundledFiles,
    staleTime: STALE_TIME_MS,
    ...PERSISTED_QUERY_OPTIONS,
  });
  return { templates: data ?? BUNDLED_TEMPLATES, hasCatalog: data !== undefined, isLoading, isError, refetch };
}
