import type { Tour } from './tour';

export const sharing: Tour[] = [];
