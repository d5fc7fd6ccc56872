import type { Tour } from './tour';

export const backup: Tour[] = [];
