import { getGeneration } from './generationsApi';

const POLL_INTERVAL_MS = 2000;

/**
 * Reports each change of a generation through its WebSocket, and polls while that socket is down.
 * `onError` receives the `ApiError` of a failed poll; polling continues. Returns the function that stops watching.
 */
export function watchGeneration(apiClient, id, { onChange, onError }) {
  let isStopped = false;
  let pollTimer = setTimeout(pollGeneration, POLL_INTERVAL_MS);

  const socket = new WebSocket(`${apiClient.apiUrl.replace(/^http/, 'ws')}/generations/${id}/events`);
  socket.onopen = () =>
    apiClient
      .getToken()
      .then((token) => socket.send(JSON.stringify({ token })))
      .catch(() => socket.close());
  socket.onmessage = ({ data }) => onChange(JSON.parse(data));

  async function pollGeneration() {
    if (socket.readyState !== WebSocket.OPEN) {
      try {
        const generation = await getGeneration(apiClient, id);
        if (!isStopped) onChange(generation);
      } catch (error) {
        if (!isStopped) onError(error);
      }
    }
    if (!isStopped) pollTimer = setTimeout(pollGeneration, POLL_INTERVAL_MS);
  }

  return () => {
    isStopped = true;
    clearTimeout(pollTimer);
    socket.close();
  };
}
