import { getRemoteRecord } from '../../api/syncApi';
import { createId } from '../../services/ids';
import { isDirty } from '../syncSlice';
import { isSameContent, labelAsCopy } from './conflicts';

/** Stages a record's unsynced edits under a new id. Resolves to null if `remoteContent` holds the same work. */
async function stageConflictCopy(local, record, remoteContent) {
  const content = await local.readContent(record);
  if (remoteContent && isSameContent(content, remoteContent)) return null;
  const copy = { id: createId(), userId: record.userId, content: remoteContent ? labelAsCopy(content) : content };
  return local.stageRecord(copy);
}

/**
 * Applies one entry of the server's change list, keeping unsynced local edits as a copy. Resolves to false if the record
 * is in use, so that the change must be applied by a later run.
 * @param {import('./SyncRun').SyncRun} run
 * @param {import('./LocalCollection').LocalCollection} local
 * @param {import('../../api/schema').RecordChange} change
 */
export async function applyRemoteChange(run, local, { id, revision, isDeleted }) {
  // The phone's own upload, whose reply was lost.
  if (revision === local.getEntry(id)?.upload?.revision) local.confirmRevision(id, local.getEntry(id).upload);
  if (!isDeleted && revision === local.getEntry(id)?.revision) return true;
  if (run.isArtworkOpen(id)) return false;

  const remote = isDeleted ? null : await getRemoteRecord(run.apiClient, local.name, id);
  run.throwIfInterrupted();
  const record = local.getRecord(id);
  const hasEdits = record && isDirty(record, local.getEntry(id));
  const commitCopy = hasEdits ? await stageConflictCopy(local, record, remote?.content) : null;
  const commitRemote = remote && (await local.stageRecord(remote));

  // Nothing below yields, so no edit can come between this check and the writes.
  run.throwIfInterrupted();
  if (run.isArtworkOpen(id) || local.getRecord(id)?.updatedAt !== record?.updatedAt) return false;
  commitCopy?.();
  if (remote) {
    commitRemote();
    local.confirmRevision(id, { revision: remote.revision, updatedAt: remote.content.updatedAt });
  } else {
    local.evictRecords([id]);
  }
  return true;
}
