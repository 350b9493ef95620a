export const VALID_CODE = '123456';

const LIST_PATH = /^\/(artworks|characters|stories)$/;
const RECORD_PATH = /^\/(artworks|characters|stories)\/([^/]+)/;
const CHANGE_PAGE_SIZE = 2;
const NOT_FOUND = [404, { code: 'not_found' }];
const CONFLICT = [409, { code: 'revision_conflict' }];

/** The account and sync routes in memory, shared by several runtimes. The end-to-end tests use the real server. */
export class FakeAccountServer {
  recordsByPath = new Map();
  lastSequence = 0;

  /** Returns the map from id to stored record of one account's collection. */
  getRecords(email, collectionName = 'artworks') {
    const path = `${email}/${collectionName}`;
    if (!this.recordsByPath.has(path)) this.recordsByPath.set(path, new Map());
    return this.recordsByPath.get(path);
  }

  /**
   * Routes one runtime's requests here. In the returned connection, `email` names the token's account, and `intercept`
   * can fail a request or lose its reply.
   */
  connect(adapter) {
    const connection = { email: null, intercept: (request, sendRequest) => sendRequest() };
    const intercept = (handler) => (request) => connection.intercept(request, () => handler(request));
    const bindToken = (email) => {
      connection.email = email;
      return [200, { id: `id-of-${email}`, email, timeZone: 'UTC', trackingAllowed: false }];
    };
    const verifyCode = ({ email, code }) => (code === VALID_CODE ? bindToken(email) : [400, { code: 'invalid_code' }]);
    const routeRecords = (handler) =>
      intercept((request) => {
        const [, collectionName, id] = request.url.split('/');
        if (!connection.email) return [403, { code: 'sign_in_required' }];
        return handler.call(this, this.getRecords(connection.email, collectionName), { id, ...request });
      });

    adapter.onPost('/auth/email-code').reply(intercept(() => [204]));
    adapter.onPost('/auth/verify').reply(intercept(({ data }) => verifyCode(JSON.parse(data))));
    adapter.onPost('/auth/logout').reply(intercept(() => bindToken(null)));
    adapter.onDelete('/account').reply(intercept(() => bindToken(null)));
    adapter.onGet('/account').reply(intercept(() => bindToken(connection.email)));
    adapter.onPatch('/account').reply(intercept(() => bindToken(connection.email)));
    adapter.onGet(LIST_PATH).reply(routeRecords(this.listChanges));
    adapter.onGet(RECORD_PATH).reply(routeRecords(this.getRecord));
    adapter.onPut(RECORD_PATH).reply(routeRecords(this.putRecord));
    adapter.onDelete(RECORD_PATH).reply(routeRecords(this.deleteRecord));
    return connection;
  }

  listChanges(records, { params }) {
    const page = [...records.values()]
      .filter(({ sequence }) => sequence > params.cursor)
      .sort((first, second) => first.sequence - second.sequence)
      .slice(0, CHANGE_PAGE_SIZE);
    const changes = page.map(({ id, revision, content }) => ({ id, revision, isDeleted: !content }));
    return [
      200,
      { changes, cursor: page.at(-1)?.sequence ?? params.cursor, hasMore: page.length === CHANGE_PAGE_SIZE },
    ];
  }

  getRecord(records, { id }) {
    const { revision, content } = records.get(id) ?? {};
    return content ? [200, { id, revision, content }] : NOT_FOUND;
  }

  putRecord(records, { id, data }) {
    const { baseRevision, revision, content } = JSON.parse(data);
    const record = records.get(id);
    if (!record && baseRevision) return NOT_FOUND;
    if (record && (!record.content || ![baseRevision, revision].includes(record.revision))) return CONFLICT;
    records.set(id, { id, revision, content, sequence: ++this.lastSequence });
    return [200, { id, revision }];
  }

  deleteRecord(records, { id, params }) {
    const record = records.get(id);
    if (!record) return NOT_FOUND;
    if (record.revision !== params.baseRevision) return CONFLICT;
    records.set(id, { ...record, content: null, sequence: ++this.lastSequence });
    return [204];
  }
}
