import { FakeWebSocket } from '../../test/FakeWebSocket';
import { watchGeneration } from './watchGeneration';

function startWatching() {
  const apiClient = {
    apiUrl: 'https://api.test',
    getToken: async () => 'secret',
    get: jest.fn(async () => ({ status: 'running' })),
  };
  const onChange = jest.fn();
  const stopWatching = watchGeneration(apiClient, 'id-1', { onChange, onError: jest.fn() });
  return { apiClient, onChange, stopWatching, socket: FakeWebSocket.lastInstance };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('the token is sent in the first message and not in the URL', async () => {
  const { socket } = startWatching();

  await socket.open();

  expect(socket.url).toBe('wss://api.test/generations/id-1/events');
  expect(socket.sentMessages).toEqual([{ token: 'secret' }]);
});

test('nothing is polled while the socket is open', async () => {
  const { apiClient, socket } = startWatching();
  await socket.open();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(apiClient.get).not.toHaveBeenCalled();
});

test('polling takes over when the socket closes', async () => {
  const { onChange, socket } = startWatching();
  await socket.open();

  socket.close();
  await jest.advanceTimersByTimeAsync(2000);

  expect(onChange).toHaveBeenCalledWith({ status: 'running' });
});

test('stopping ends the polling', async () => {
  const { apiClient, stopWatching } = startWatching();

  stopWatching();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(apiClient.get).not.toHaveBeenCalled();
});
