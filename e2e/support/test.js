import { test as baseTest, expect } from '@playwright/test';

import { setImageScenario } from './app';

export { expect };

/** Playwright's `test`, where the image service starts in `success` and an uncaught error in the app fails the test. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack || error.message));
    await setImageScenario(page, 'success');
    await runTest(page);
    expect(uncaughtErrors).toEqual([]);
  },
});
