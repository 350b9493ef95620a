import { deleteRemoteRecord, putRemoteRecord } from '../../api/syncApi';
import { createId } from '../../services/ids';

/** The statuses of an upload that would fail again: too large, over the storage limit, or invalid. */
const REFUSAL_STATUSES = [413, 422];

/**
 * Uploads the current version of a record. A repeat keeps its revision, so the server recognizes it.
 * @param {import('./SyncRun').SyncRun} run
 * @param {import('./LocalCollection').LocalCollection} local
 */
export async function uploadEdit(run, local, id) {
  const record = local.getRecord(id);
  if (!record) return;
  const content = await local.readContent(record);
  run.throwIfInterrupted();

  const entry = local.getEntry(id) ?? {};
  const { updatedAt } = record;
  const revision = entry.upload?.updatedAt === updatedAt ? entry.upload.revision : createId();
  const upload = { revision, updatedAt };
  local.setEntry(id, { ...entry, upload });
  local.updateRecords([id], { syncState: 'syncing' });
  try {
    await putRemoteRecord(run.apiClient, local.name, id, { baseRevision: entry.revision ?? null, revision, content });
    run.throwIfSignedOut();
    local.confirmRevision(id, upload);
  } catch (error) {
    run.throwIfSignedOut();
    local.updateRecords([id], { syncState: 'failed' });
    // The server no longer has the base revision's record, so the retry uploads it as a new one.
    if (error.code === 'not_found') local.setEntry(id, {});
    if (!REFUSAL_STATUSES.includes(error.status)) throw error;
    local.setEntry(id, { ...entry, upload: { ...upload, errorCode: error.code } });
  }
}

/** Uploads the deletion of a record. After a conflict, the next run downloads the edit that caused it. */
export async function uploadDeletion(run, local, id) {
  const { revision } = local.getEntry(id);
  try {
    if (revision) await deleteRemoteRecord(run.apiClient, local.name, id, revision);
  } catch (error) {
    if (error.code !== 'not_found') throw error;
  }
  run.throwIfSignedOut();
  local.evictRecords([id]);
}
