import { expect } from '@playwright/test';

import { getControl, tapControl } from './app';
import { API_URL } from './urls';

export const DRAGON_PROMPT = 'a dragon reading a book';

/** Opens the Prompt screen from Home and types `prompt`. */
export async function enterPrompt(page, prompt = DRAGON_PROMPT) {
  await tapControl(page, 'Text');
  await getControl(page, 'Your idea', 'textbox').fill(prompt);
}

/** Waits until all four variants have loaded. */
export const waitForVariants = (page) =>
  expect(getControl(page, /^Page \d$/, 'radio')).toHaveCount(4, { timeout: 90_000 });

/** Uses up `count` creations of the app's current user through the API, as another phone of theirs would. */
export async function spendCreations(page, count) {
  const getToken = () => page.evaluate(() => window.tintling.services.secureStore.getItem('authToken'));
  await expect.poll(getToken).not.toBeNull();
  const headers = { Authorization: `Bearer ${await getToken()}` };
  for (let index = 0; index < count; index += 1) {
    const data = { id: crypto.randomUUID(), kind: 'text', prompt: DRAGON_PROMPT };
    await expect(await page.request.post(`${API_URL}/generations`, { headers, data })).toBeOK();
  }
  const getStatuses = async () => {
    const response = await page.request.get(`${API_URL}/generations`, { headers });
    return (await response.json()).map((generation) => generation.status);
  };
  await expect.poll(getStatuses, { timeout: 90_000 }).toEqual(Array(count).fill('succeeded'));
}
