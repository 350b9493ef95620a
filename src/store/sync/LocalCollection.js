import { isDirty, removeEntries, setCursor, setEntry } from '../syncSlice';

const CONTENT_VERSION = 1;

/** One user's records of one collection on this phone, with their files and sync entries. */
export class LocalCollection {
  /** @param {import('./collections').Collection} collection */
  constructor(collection, { dispatch, getState, services, userId }) {
    Object.assign(this, { collection, dispatch, getState, services, userId, name: collection.name });
    this.scope = { userId, collectionName: collection.name };
  }

  getRecord(id) {
    return this.getState()[this.name].entities[id];
  }

  listRecords() {
    return Object.values(this.getState()[this.name].entities).filter((record) => record.userId === this.userId);
  }

  updateRecords(ids, changes) {
    this.dispatch(this.collection.actions.updateRecords(ids.map((id) => ({ id, changes }))));
  }

  /** @returns {import('../syncSlice').SyncEntry | undefined} */
  getEntry(id) {
    return this.getState().sync.libraries[this.userId][this.name].entries[id];
  }

  setEntry(id, entry) {
    this.dispatch(setEntry({ ...this.scope, id, entry }));
  }

  getCursor() {
    return this.getState().sync.libraries[this.userId][this.name].cursor;
  }

  setCursor(cursor) {
    this.dispatch(setCursor({ ...this.scope, cursor }));
  }

  /** Records that the server's `revision` holds the record as it was at `updatedAt`. */
  confirmRevision(id, { revision, updatedAt }) {
    this.setEntry(id, { revision, updatedAt });
    const syncState = this.getRecord(id)?.updatedAt === updatedAt ? 'synced' : 'local';
    this.updateRecords([id], { syncState, cloudKey: `${this.name}/${id}` });
  }

  pickSyncedFields(source) {
    const fieldNames = [...this.collection.fieldNames, 'createdAt', 'updatedAt'];
    return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, source[fieldName] ?? null]));
  }

  /** Resolves to the `content` of the record's sync payload. */
  async readContent(record) {
    const fileContent = await this.collection.readFiles(this.services, record.id);
    return { version: CONTENT_VERSION, ...this.pickSyncedFields(record), ...fileContent };
  }

  /** Prepares to store `content` as a record. Resolves to the synchronous function that stores it. */
  async stageRecord({ id, userId = this.userId, content }) {
    const commitFiles = await this.collection.stageFiles(this.services, id, content);
    const record = { id, userId, ...this.pickSyncedFields(content), syncState: 'local', cloudKey: null };
    return () => this.dispatch(this.collection.actions.setRecord({ ...record, ...commitFiles() }));
  }

  /** Takes records off this phone. Their entries go too, so this is not uploaded as a deletion. */
  evictRecords(ids) {
    this.dispatch(removeEntries({ ...this.scope, ids }));
    this.dispatch(this.collection.actions.evictRecords(ids));
    ids.forEach((id) => this.collection.deleteFiles(this.services, id));
  }

  /** Evicts what the server holds too, and resets the cursor so that the next run downloads it again. */
  evictSyncedRecords() {
    const syncedRecords = this.listRecords().filter((record) => !isDirty(record, this.getEntry(record.id)));
    this.setCursor(0);
    this.evictRecords(syncedRecords.map(({ id }) => id));
  }
}
