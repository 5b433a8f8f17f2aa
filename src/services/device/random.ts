import { getRandomValues, randomUUID } from 'expo-crypto';

import type { RandomSource } from './types';

export const expoRandom: RandomSource = {
  createUuid: () => randomUUID(),
  // getRandomBytes falls back to Math.random under a debugger; getRandomValues never does.
  createBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
