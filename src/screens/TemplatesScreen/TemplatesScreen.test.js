import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BUNDLED_TEMPLATES } from '../../../assets/templates';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { twoRegionPage } from '../../../test/engine/fixtures';
import { grantPro } from '../../../test/grantPro';
import { pressControl } from '../../../test/pressControl';
import { renderScreens } from '../../../test/renderScreens';
import { selectArtworks } from '../../store/artworksSlice';
import { TemplatesScreen } from '.';

const createTemplate = (fields) => ({
  isPro: false,
  difficulty: 'easy',
  keywords: [],
  imageUrl: '/preview',
  pageUrl: '/page',
  ...fields,
});
const CATALOG = [
  createTemplate({ id: 'duck', title: 'Duck', category: 'animals', keywords: ['pond'] }),
  createTemplate({ id: 'crab', title: 'Crab', category: 'ocean' }),
  createTemplate({ id: 'lion', title: 'Lion', category: 'animals', difficulty: 'detailed', isPro: true }),
];

const getShownTitles = () => screen.queryAllByText(/^(Duck|Crab|Lion)$/).map((text) => text.props.children);

async function renderGallery({ isPro = false } = {}) {
  const runtime = await createTestRuntime();
  if (isPro) grantPro(runtime);
  runtime.server.onGet('/templates').reply(200, CATALOG);
  runtime.server.onGet('/page').reply(200, twoRegionPage);
  const view = await renderScreens(runtime, { Templates: TemplatesScreen });
  await screen.findByText('Duck');
  return { ...runtime, ...view };
}

test('a category chip filters the grid', async () => {
  await renderGallery();

  await pressControl('Ocean');

  expect(getShownTitles()).toEqual(['Crab']);
});

test('the difficulty filter applies to the grid', async () => {
  await renderGallery();

  await pressControl('Difficulty');
  await pressControl('Detailed');

  expect(getShownTitles()).toEqual(['Lion']);
});

test('search matches keywords', async () => {
  await renderGallery();

  fireEvent.changeText(screen.getByLabelText('Search templates'), 'POND');

  await waitFor(() => expect(getShownTitles()).toEqual(['Duck']));
});

test('a search that only the difficulty filter empties offers to clear that filter', async () => {
  await renderGallery();
  await pressControl('Difficulty');
  await pressControl('Easy');
  fireEvent.changeText(screen.getByLabelText('Search templates'), 'lion');

  await pressControl('Show any difficulty');

  expect(getShownTitles()).toEqual(['Lion']);
});

test('a Pro template opens the Paywall for a free user', async () => {
  const { getCurrentRoute } = await renderGallery();

  await pressControl('Lion, Detailed, Pro');

  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'template' } });
});

test('an opened template is not a draft until it is edited', async () => {
  const { getCurrentRoute, store } = await renderGallery();

  await pressControl('Duck, Easy');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Studio'));
  expect(selectArtworks(store.getState())).toEqual([]);
});

test('selected templates are exported in the order chosen', async () => {
  const { getCurrentRoute } = await renderGallery();

  await pressControl('Select');
  await pressControl('Crab, Easy');
  await pressControl('Duck, Easy');
  await pressControl('Make a book (2)');

  expect(getCurrentRoute()).toMatchObject({ name: 'Export', params: { templateIds: ['crab', 'duck'] } });
});

test('Select all appends the filtered templates to the selection', async () => {
  const { getCurrentRoute } = await renderGallery({ isPro: true });
  await pressControl('Select');
  await pressControl('Crab, Easy');
  await pressControl('Duck, Easy');
  await pressControl('Animals');

  await pressControl('Select all');
  await pressControl('Make a book (3)');

  expect(getCurrentRoute().params).toEqual({ templateIds: ['crab', 'duck', 'lion'] });
});

test('Select all skips Pro templates for a free user', async () => {
  const { getCurrentRoute } = await renderGallery();
  await pressControl('Select');

  await pressControl('Select all');
  await pressControl('Make a book (2)');

  expect(getCurrentRoute().params).toEqual({ templateIds: ['duck', 'crab'] });
});

test('a free user is told that books need Pro before selecting', async () => {
  await renderGallery();

  await pressControl('Select');

  expect(screen.getByText('Books need Pro. Single pages print free.')).toBeOnTheScreen();
});

test('the cached catalog is shown when the server fails at the next launch', async () => {
  await renderGallery();
  screen.unmount();
  const nextRuntime = await createTestRuntime();
  nextRuntime.server.onGet('/templates').reply(500);

  await renderScreens(nextRuntime, { Templates: TemplatesScreen });

  expect(await screen.findByText('Duck')).toBeOnTheScreen();
});

test('a first launch offline shows the bundled templates', async () => {
  const runtime = await createTestRuntime();
  runtime.services.network.setOnline(false);

  await renderScreens(runtime, { Templates: TemplatesScreen });

  expect(await screen.findByText(BUNDLED_TEMPLATES[0].title)).toBeOnTheScreen();
});
