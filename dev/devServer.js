export const IMAGE_SERVICE_SCENARIOS = ['success', 'content_refused', 'timeout', 'server_error'];

/** Returns the address of the dev server, which runs on the computer that serves the bundle. */
export const getDevApiUrl = (hostname) => `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;

/** Makes the fake image service follow one of `IMAGE_SERVICE_SCENARIOS`. */
export function setImageServiceScenario(apiUrl, scenario, delaySeconds = 2) {
  return fetch(`${apiUrl}/dev/image-service`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ scenario, delaySeconds }),
  });
}
