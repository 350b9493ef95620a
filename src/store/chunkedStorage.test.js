import AsyncStorage from '@react-native-async-storage/async-storage';

import { CHUNK_LENGTH, chunkedStorage } from './chunkedStorage';

const storeValue = (value) => chunkedStorage.setItem('state', JSON.stringify(value));
const loadValue = async () => JSON.parse(await chunkedStorage.getItem('state'));

test('no row of a large value exceeds the chunk length', async () => {
  await storeValue('a'.repeat(2.5 * CHUNK_LENGTH));

  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(Math.max(...rows.map(([, text]) => text.length))).toBe(CHUNK_LENGTH);
});

test('an emoji at a chunk boundary is restored', async () => {
  await storeValue(`${'a'.repeat(CHUNK_LENGTH - 2)}🐉`);

  expect((await loadValue()).slice(CHUNK_LENGTH - 3)).toBe('a🐉');
});

test('a value that exactly fills a chunk ignores the rows of a longer predecessor', async () => {
  await storeValue('a'.repeat(2.5 * CHUNK_LENGTH));

  await storeValue('b'.repeat(CHUNK_LENGTH - 2));

  expect(await loadValue()).toHaveLength(CHUNK_LENGTH - 2);
});

test('a missing key reads as null', async () => {
  expect(await chunkedStorage.getItem('state')).toBeNull();
});
