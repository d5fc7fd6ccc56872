import { format } from 'node:util';

const warnings: string[] = [];
console.warn = console.error = (...parts) => void warnings.push(format(...parts).slice(0, 500));

/** What the console was told since the last call. */
export const takeWarnings = () => [...new Set(warnings.splice(0))];
