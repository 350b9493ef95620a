import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestRuntime, createUsage } from '../../../test/createTestRuntime';
import { twoRegionPage } from '../../../test/engine/fixtures';
import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { grantPro } from '../../../test/grantPro';
import { pressControl } from '../../../test/pressControl';
import { renderScreens } from '../../../test/renderScreens';
import { GENERATION_TIMEOUT_MS } from '../../constants/limits';
import { selectArtworks } from '../../store/artworksSlice';
import { selectGenerations } from '../../store/generationsSlice';
import { setAiConsent } from '../../store/preferencesSlice';
import { selectPromptDraft } from '../../store/promptDraftSlice';
import { PromptScreen } from '../PromptScreen';
import { GenerationScreen } from '.';

const PROMPT = 'a dragon reading a book';
const RUNNING = { status: 'running', resultKeys: [], errorCode: null };
const SUCCEEDED = { status: 'succeeded', resultKeys: ['a', 'b', 'c', 'd'], errorCode: null };
const FAILED = { status: 'failed', resultKeys: [], errorCode: 'generation_failed' };

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
  runtime.store.dispatch(setAiConsent(true));
  runtime.server.onGet(/^\/media\//).reply(200, twoRegionPage);
  replyWithGeneration(RUNNING);
});

afterEach(() => jest.useRealTimers());

function replyWithGeneration(fields) {
  runtime.server.onPost('/generations').reply(({ data }) => [200, { id: JSON.parse(data).id, ...fields }]);
}

const getSentRequests = () =>
  runtime.server.history.post.filter(({ url }) => url === '/generations').map(({ data }) => JSON.parse(data));

async function submitPrompt(prompt = PROMPT) {
  const view = await renderScreens(runtime, { Prompt: PromptScreen, Generation: GenerationScreen });
  fireEvent.changeText(screen.getByLabelText('Your idea'), prompt);
  await pressControl('Generate');
  return view;
}

async function showVariants() {
  replyWithGeneration(SUCCEEDED);
  const view = await submitPrompt();
  await waitFor(() => expect(screen.getAllByLabelText(/^Page \d$/)).toHaveLength(4));
  return view;
}

describe('before a request', () => {
  test('the trimmed prompt is sent with the default options', async () => {
    await submitPrompt(`  ${PROMPT} `);

    await screen.findByText('Drawing your pages');
    expect(getSentRequests()).toMatchObject([
      { kind: 'text', prompt: PROMPT, style: 'simple', pageLayout: 'square', isColored: false },
    ]);
  });

  test('a prompt over the limit is refused and kept', async () => {
    await submitPrompt('a'.repeat(401));

    expect(await screen.findByText(/Keep it to 400 characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your idea')).toHaveDisplayValue('a'.repeat(401));
  });

  test('declining the AI notice sends nothing', async () => {
    runtime.store.dispatch(setAiConsent(false));
    await submitPrompt();

    await pressControl('Not now');

    expect(getSentRequests()).toEqual([]);
  });

  test('offline, the prompt is kept', async () => {
    runtime.services.network.setOnline(false);

    await submitPrompt();

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(selectPromptDraft(runtime.store.getState()).prompt).toBe(PROMPT);
  });

  test('a Pro user at the fair-use limit is told when it resets, without the Paywall', async () => {
    grantPro(runtime);
    runtime.server.onGet('/usage').reply(200, createUsage({ dailyLimit: 100, remainingCount: 0 }));

    const { getCurrentRoute } = await submitPrompt();

    expect(await screen.findByText(/resets at \d+:\d\d [AP]M/)).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('Prompt');
  });

  test('the sticker layout opens the Paywall for a free user', async () => {
    const { getCurrentRoute } = await renderScreens(runtime, { Prompt: PromptScreen });

    await pressControl('Sticker, Pro');

    expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'sticker' } });
  });

  test('typed text that an idea chip replaced can be restored', async () => {
    await renderScreens(runtime, { Prompt: PromptScreen });
    fireEvent.changeText(screen.getByLabelText('Your idea'), PROMPT);

    await pressControl('Robot picnic');
    await pressControl('Back to my idea');

    expect(screen.getByLabelText('Your idea')).toHaveDisplayValue(PROMPT);
  });
});

describe('while generating', () => {
  test('a socket event updates the screen', async () => {
    await submitPrompt();
    await screen.findByText('Drawing your pages');

    await act(async () => FakeWebSocket.lastInstance.receive({ id: getSentRequests()[0].id, ...FAILED }));

    expect(await screen.findByText("That didn't work")).toBeOnTheScreen();
  });

  test('Retry after a failure uses a new id', async () => {
    replyWithGeneration(FAILED);
    await submitPrompt();

    await pressControl('Retry');

    await waitFor(() => expect(getSentRequests()).toHaveLength(2));
    expect(getSentRequests()[1].id).not.toBe(getSentRequests()[0].id);
  });

  test('Retry after a lost reply repeats the id', async () => {
    runtime.server.onPost('/generations').networkError();
    await submitPrompt();

    await pressControl('Retry');

    await waitFor(() => expect(getSentRequests()).toHaveLength(2));
    expect(getSentRequests()[1].id).toBe(getSentRequests()[0].id);
  });

  test('Retry after the timeout joins the running generation', async () => {
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['requestAnimationFrame'] });
    await submitPrompt();
    await screen.findByText('Drawing your pages');
    act(() => jest.advanceTimersByTime(GENERATION_TIMEOUT_MS));

    await pressControl('Retry');

    expect(await screen.findByText('Drawing your pages')).toBeOnTheScreen();
    expect(getSentRequests()).toHaveLength(1);
  });

  test('capacity_reached has its own state and does not open the Paywall', async () => {
    runtime.server.onPost('/generations').reply(503, { code: 'capacity_reached' });

    const { getCurrentRoute } = await submitPrompt();

    expect(await screen.findByText('Our pencils need a rest')).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('Generation');
  });

  test('Retry shows the AI notice again after the consent was withdrawn', async () => {
    replyWithGeneration(FAILED);
    await submitPrompt();
    await screen.findByText("That didn't work");
    runtime.store.dispatch(setAiConsent(false));

    await pressControl('Retry');

    expect(await screen.findByText('Before we draw')).toBeOnTheScreen();
    expect(getSentRequests()).toHaveLength(1);
  });

  test('pro_required leads to the Paywall although the cached status is Pro', async () => {
    grantPro(runtime);
    runtime.server.onPost('/generations').reply(403, { code: 'pro_required' });
    const { getCurrentRoute } = await submitPrompt();

    await pressControl('See Pro');

    expect(getCurrentRoute().name).toBe('Paywall');
  });

  test('leaving the screen keeps the generation', async () => {
    await submitPrompt();
    await screen.findByText('Drawing your pages');

    await pressControl('Close');

    expect(selectGenerations(runtime.store.getState())).toMatchObject([{ status: 'running' }]);
  });
});

describe('variants', () => {
  test('the pick opens in the Studio, titled after the prompt', async () => {
    const { navigation } = await showVariants();

    await pressControl('Start coloring');

    await waitFor(() => expect(navigation.getState().routes.map(({ name }) => name)).toEqual(['Tabs', 'Studio']));
    expect(selectArtworks(runtime.store.getState())).toMatchObject([{ title: 'A dragon reading a book' }]);
  });

  test('"Keep all four" creates four artworks', async () => {
    await showVariants();

    await pressControl('Keep all four');

    await screen.findByText("They're all in your Library.");
    expect(selectArtworks(runtime.store.getState())).toHaveLength(4);
  });

  test('a full disk keeps the generation for a later pick', async () => {
    await showVariants();
    jest.spyOn(runtime.services.files, 'writeFile').mockImplementation(() => {
      throw new Error('No space left on device');
    });

    await pressControl('Start coloring');

    expect(await screen.findByText('Your phone is full')).toBeOnTheScreen();
    expect(selectGenerations(runtime.store.getState())).toHaveLength(1);
  });

  test('a variant chosen while looking closer becomes the selected one', async () => {
    await showVariants();

    await pressControl('Look closer');
    await pressControl('Next page');
    await pressControl('Choose this one');

    expect(screen.getByLabelText('Page 2')).toBeChecked();
  });

  test('a report sends the chosen reason', async () => {
    runtime.server.onPost(/\/report$/).reply(204);
    await showVariants();

    await pressControl('Report');
    await pressControl('Too scary');

    await screen.findByText(/^Thank you/);
    expect(JSON.parse(runtime.server.history.post.at(-1).data)).toEqual({ reason: 'scary' });
  });
});
