import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestRuntime } from '../../../test/createTestRuntime';
import { pressControl } from '../../../test/pressControl';
import { renderScreens } from '../../../test/renderScreens';
import { MAX_RECORDING_DURATION_MS } from '../../constants/limits';
import { PromptScreen } from '../../screens/PromptScreen';
import { giveConsent } from '../../store/permissionsSlice';

const TYPED_TEXT = 'a dragon';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
  runtime.services.permissions.setStatus('microphone', 'granted');
  runtime.store.dispatch(giveConsent('speech'));
  runtime.server.onPost('/transcriptions').reply(200, { text: 'reading a book' });
});

afterEach(() => jest.useRealTimers());

const getPromptField = () => screen.getByLabelText('Your idea', { includeHiddenElements: true });

async function startRecording() {
  await renderScreens(runtime, { Prompt: PromptScreen });
  fireEvent.changeText(getPromptField(), TYPED_TEXT);
  await pressControl('Say your idea');
}

test('the transcript is appended to the typed text', async () => {
  await startRecording();

  await pressControl("I'm done");

  await waitFor(() => expect(getPromptField()).toHaveDisplayValue('a dragon reading a book'));
});

test('no audio stays on the phone', async () => {
  const { files, recorder } = runtime.services;
  await startRecording();

  await pressControl("I'm done");

  await waitFor(() => expect(files.deletedUris).toEqual([recorder.audioFile.uri]));
  expect(files.hasPath('voice')).toBe(false);
});

test('the meter follows the microphone level', async () => {
  await startRecording();

  runtime.services.recorder.levelDb = 0;

  const getNewestBar = () => screen.getAllByTestId('level-bar', { includeHiddenElements: true }).at(-1);
  await waitFor(() => expect(getNewestBar()).toHaveStyle({ height: 60 }));
});

test('the recording ends at the time limit', async () => {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['requestAnimationFrame'] });
  await startRecording();

  act(() => jest.advanceTimersByTime(MAX_RECORDING_DURATION_MS));

  await waitFor(() => expect(getPromptField()).toHaveDisplayValue('a dragon reading a book'));
});

test('silence is reported and keeps the typed text', async () => {
  runtime.server.onPost('/transcriptions').reply(200, { text: '' });
  await startRecording();

  await pressControl("I'm done");

  expect(await screen.findByText("We didn't catch that")).toBeOnTheScreen();
  expect(getPromptField()).toHaveDisplayValue(TYPED_TEXT);
});

test('an interruption is reported and keeps the typed text', async () => {
  await startRecording();

  runtime.services.recorder.isRecording = false;

  expect(await screen.findByText('The recording was interrupted')).toBeOnTheScreen();
  expect(getPromptField()).toHaveDisplayValue(TYPED_TEXT);
});

test('a lost connection is reported and keeps the typed text', async () => {
  runtime.server.onPost('/transcriptions').networkError();
  await startRecording();

  await pressControl("I'm done");

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(getPromptField()).toHaveDisplayValue(TYPED_TEXT);
});

test('closing the sheet stops the microphone and uploads nothing', async () => {
  await startRecording();

  await pressControl('Type instead');

  await waitFor(() => expect(runtime.services.recorder.isRecording).toBe(false));
  expect(runtime.server.history.post.map(({ url }) => url)).not.toContain('/transcriptions');
});

test('Voice on Home starts with the microphone pre-prompt', async () => {
  runtime.services.permissions.setStatus('microphone', 'undetermined');

  const { getCurrentRoute } = await renderScreens(runtime, { Prompt: PromptScreen }, { startsRecording: true });

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'Permission', params: { name: 'microphone' } }));
});
