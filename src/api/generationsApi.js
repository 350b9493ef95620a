/** Uploads an input image and returns its `inputImageKey`. `onProgress` receives values from 0 to 1. */
export async function uploadImage(apiClient, filePart, onProgress) {
  const onUploadProgress = ({ progress = 0 }) => onProgress(Math.min(1, progress));
  return (await apiClient.uploadFile('/uploads', filePart, { onUploadProgress })).inputImageKey;
}

/**
 * Creates a generation, or returns the existing one with the same `request.id`.
 * @returns {Promise<import('./schema').GenerationResponse>}
 */
export const createGeneration = (apiClient, request) => apiClient.post('/generations', request);

/** @returns {Promise<import('./schema').GenerationResponse>} */
export const getGeneration = (apiClient, id) => apiClient.get(`/generations/${id}`);

/** @param {import('./schema').ReportReason} reason */
export const reportGeneration = (apiClient, id, reason) => apiClient.post(`/generations/${id}/report`, { reason });

/** @returns {Promise<import('./schema').Page>} */
export const getResultPage = (apiClient, resultKey) => apiClient.get(`/media/${resultKey}`);
