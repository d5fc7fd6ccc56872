import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

const FOLDER = resolve(process.cwd(), '../shared/data');

export const hasReference = existsSync(FOLDER);
export const WHY_SKIPPED = 'the reference data is not in ../shared/data';

if (!hasReference && process.env.CI) throw new Error(`CI may not skip tests, but ${WHY_SKIPPED}`);
if (!hasReference) console.warn(`Some tests are skipped: ${WHY_SKIPPED}`);

export const referencePath = (name: string) => resolve(FOLDER, name);
export const referenceBytes = (name: string) => readFileSync(referencePath(name));
export const referenceJson = (name: string) => JSON.parse(referenceBytes(name).toString());
