/** @returns {Promise<import('./schema').TemplateResponse[]>} */
export const listTemplates = (apiClient) => apiClient.get('/templates', { isPublic: true });

/**
 * Loads a template's page from the app's bundle, or else from the server.
 * @returns {Promise<import('./schema').Page>}
 */
export const loadTemplatePage = async (apiClient, template) =>
  template.loadPage?.() ?? apiClient.get(template.pageUrl, { isPublic: !template.isPro });
