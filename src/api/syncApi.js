import { TRANSFER_TIMEOUT_MS } from './client';

// `collectionName` is `artworks`, `characters` or `stories`.

/** @returns {Promise<import('./schema').ChangeList>} */
export const listChanges = (apiClient, collectionName, cursor) =>
  apiClient.get(`/${collectionName}`, { params: { cursor } });

/** Resolves to `{id, revision, content}`. */
export const getRemoteRecord = (apiClient, collectionName, id) =>
  apiClient.get(`/${collectionName}/${id}`, { timeout: TRANSFER_TIMEOUT_MS });

/** Uploads `{baseRevision, revision, content}`. */
export const putRemoteRecord = (apiClient, collectionName, id, upload) =>
  apiClient.put(`/${collectionName}/${id}/sync`, upload, { timeout: TRANSFER_TIMEOUT_MS });

/** Replaces a record with a tombstone. */
export const deleteRemoteRecord = (apiClient, collectionName, id, baseRevision) =>
  apiClient.delete(`/${collectionName}/${id}`, { params: { baseRevision } });
