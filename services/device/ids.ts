import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// A browser has `randomUUID` only over HTTPS, but random bytes everywhere.
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
