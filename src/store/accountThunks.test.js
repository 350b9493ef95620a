import {
  createDevice,
  createSignedInDevice,
  dropRequest,
  EMAIL,
  interceptMethod,
} from '../../test/account/createDevice';
import { selectAccount } from './accountSlice';
import { deleteAccount, refreshAccount, signOut, uploadPreferences } from './accountThunks';
import { deleteArtworks } from './artworkThunks';
import { selectGenerations } from './generationsSlice';
import { prepareGeneration } from './generationThunks';
import { giveConsent } from './permissionsSlice';
import { replaceDraftPhoto } from './photoDraftSlice';
import { updatePromptDraft } from './promptDraftSlice';

const OTHER_EMAIL = 'sam@example.com';

const listServerTitles = ({ accountServer }, email) =>
  [...accountServer.getRecords(email).values()].flatMap(({ content }) => content?.title ?? []);

describe('an anonymous user', () => {
  let device;

  beforeEach(async () => {
    device = await createDevice();
  });

  test('signing in uploads the local work to the account', async () => {
    await device.addArtwork('Fox');

    await device.signIn();
    await device.syncLibrary();

    expect(listServerTitles(device, EMAIL)).toEqual(['Fox']);
  });

  test('signing in keeps a pending generation', async () => {
    const id = await device.dispatch(prepareGeneration({ request: {}, title: 'Fox', source: 'text' }));

    await device.signIn();

    expect(selectGenerations(device.getState())).toMatchObject([{ id }]);
  });

  test('a code that was used by an attempt with a lost reply still signs in', async () => {
    device.connection.email = EMAIL;
    device.connection.intercept = interceptMethod('post', () => [400, { code: 'code_expired' }]);

    await device.signIn();

    expect(selectAccount(device.getState()).email).toBe(EMAIL);
  });

  test('an account reply from before a sign-in does not expire the session', async () => {
    device.connection.intercept = interceptMethod('get', async (request, sendRequest) => {
      const reply = sendRequest();
      await device.signIn();
      return reply;
    });

    await device.dispatch(refreshAccount());

    expect(selectAccount(device.getState())).toMatchObject({ email: EMAIL, isSessionExpired: false });
  });

  test('the tracking choice is sent to the server', async () => {
    device.dispatch(giveConsent('tracking'));

    await device.dispatch(uploadPreferences());

    expect(JSON.parse(device.server.history.patch[0].data)).toEqual({ trackingAllowed: true });
  });

  test('deleting the account discards pending generations', async () => {
    await device.dispatch(prepareGeneration({ request: {}, title: 'Fox', source: 'text' }));

    await device.dispatch(deleteAccount());

    expect(device.getState().generations.ids).toEqual([]);
  });
});

describe('an account with a synced and an unsynced artwork', () => {
  let device;
  let syncedId;
  let unsyncedId;

  beforeEach(async () => {
    device = await createSignedInDevice();
    syncedId = await device.addArtwork('Synced');
    await device.syncLibrary();
    unsyncedId = await device.addArtwork('Unsynced');
  });

  async function switchAccount(email) {
    await device.dispatch(signOut());
    await device.signIn(email);
    await device.syncLibrary();
  }

  test('signing out shows nothing and keeps only the unsynced files', async () => {
    await device.dispatch(signOut());

    expect(device.listTitles()).toEqual([]);
    expect(device.services.files.listNames('artworks')).toEqual([unsyncedId]);
  });

  test('signing out while offline changes nothing', async () => {
    device.connection.intercept = dropRequest;

    await expect(device.dispatch(signOut())).rejects.toMatchObject({ code: 'offline' });

    expect(device.listTitles()).toEqual(['Unsynced', 'Synced']);
  });

  test('signing out discards the drafts', async () => {
    device.services.files.writeFile('photo-draft/child.jpg', 'image bytes');
    device.dispatch(replaceDraftPhoto({ path: 'photo-draft/child.jpg' }));
    device.dispatch(updatePromptDraft({ prompt: 'Robin on a dragon' }));

    await device.dispatch(signOut());

    const emptyDrafts = { photoDraft: { photo: null }, promptDraft: { prompt: '' }, doodleDraft: { sketchNumber: 2 } };
    expect(device.getState()).toMatchObject(emptyDrafts);
    expect(device.services.files.listNames('photo-draft')).toEqual([]);
  });

  test('hidden work returns when a deleted account is created again', async () => {
    await device.dispatch(signOut());
    device.server.onPost('/auth/verify').reply(200, { id: 'new-user-id', email: EMAIL });

    await device.signIn();

    expect(device.listTitles()).toEqual(['Unsynced']);
  });

  test('signing in again restores both', async () => {
    await switchAccount(EMAIL);

    expect(device.listTitles()).toEqual(['Unsynced', 'Synced']);
  });

  test('another account neither sees nor receives them', async () => {
    await switchAccount(OTHER_EMAIL);

    expect(device.listTitles()).toEqual([]);
    expect(listServerTitles(device, OTHER_EMAIL)).toEqual([]);
  });

  test('a token that belongs to another account uploads nothing', async () => {
    device.connection.email = OTHER_EMAIL;

    await device.syncLibrary();

    expect(listServerTitles(device, OTHER_EMAIL)).toEqual([]);
  });

  test('a deletion from before the sign-out is uploaded after the next sign-in', async () => {
    device.dispatch(deleteArtworks([syncedId]));

    await switchAccount(EMAIL);

    expect(listServerTitles(device, EMAIL)).toEqual(['Unsynced']);
  });

  test('deleting the account leaves both as local work', async () => {
    await device.dispatch(deleteAccount());

    const localFields = { userId: selectAccount(device.getState()).localUserId, syncState: 'local', cloudKey: null };
    expect(device.listArtworks()).toMatchObject([localFields, localFields]);
  });

  test('a revoked token expires the session and keeps both', async () => {
    device.connection.email = null;

    await device.syncLibrary();

    expect(selectAccount(device.getState()).isSessionExpired).toBe(true);
    expect(device.listTitles()).toEqual(['Unsynced', 'Synced']);
  });

  test('after a deletion elsewhere, a new account with the same address receives both', async () => {
    device.accountServer.recordsByPath.clear();
    device.server.onGet('/account').reply(200, { id: 'new-user-id', email: EMAIL });

    await device.syncLibrary();

    expect(listServerTitles(device, EMAIL)).toEqual(['Synced', 'Unsynced']);
  });
});
