import dayjs from 'dayjs';

import { createTestRuntime } from '../../test/createTestRuntime';
import { selectGenerations, updateGeneration } from './generationsSlice';
import { discardExpiredGenerations, prepareGeneration, submitGeneration } from './generationThunks';

async function preparePhotoGeneration() {
  const runtime = await createTestRuntime();
  runtime.services.files.writeFile('photo.jpg', 'jpeg');
  const options = { request: { kind: 'photo' }, inputImagePath: 'photo.jpg', title: 'Photo', source: 'photo' };
  return { ...runtime, id: await runtime.store.dispatch(prepareGeneration(options)) };
}

test.each([
  [29, 1],
  [30, 0],
])('after %i days the launch keeps %i pending generations', async (dayCount, expectedCount) => {
  const { store, id } = await preparePhotoGeneration();
  store.dispatch(updateGeneration({ id, changes: { createdAt: dayjs().subtract(dayCount, 'day').toISOString() } }));

  store.dispatch(discardExpiredGenerations());

  expect(selectGenerations(store.getState())).toHaveLength(expectedCount);
});

test('the upload reports its progress', async () => {
  const { store, server, id } = await preparePhotoGeneration();
  const onUploadProgress = jest.fn();
  server.onPost('/uploads').reply((config) => {
    config.onUploadProgress({ progress: 0.5 });
    return [200, { inputImageKey: 'key' }];
  });

  await store.dispatch(submitGeneration(id, onUploadProgress));

  expect(onUploadProgress).toHaveBeenCalledWith(0.5);
});
