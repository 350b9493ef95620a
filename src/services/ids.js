import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** Creates a random UUID. Hermes has no global `crypto`, so the bytes come from expo-crypto. */
export const createId = () => v4({ random: getRandomBytes(16) });
