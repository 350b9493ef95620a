/** Inside an extra reducer, changes `record` as `editRecord` would, so that it is listed and synced. */
export function applyRecordEdit(record, changes, updatedAt) {
  Object.assign(record, changes, { updatedAt, syncState: 'local' });
  delete record.isProvisional;
}
