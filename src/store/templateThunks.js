import { loadTemplatePage } from '../api/templatesApi';
import { createArtwork } from './artworkThunks';

/** Creates a provisional artwork from a template, which becomes a draft at its first edit. Resolves to its record. */
export const createTemplateArtwork =
  (template) =>
  async (dispatch, getState, { apiClient }) => {
    const page = await loadTemplatePage(apiClient, template);
    const fields = { title: template.title, source: 'template', templateId: template.id, isProvisional: true };
    return dispatch(createArtwork({ page, ...fields }));
  };
