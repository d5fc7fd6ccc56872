import { analysis } from './analysis';
import { backup } from './backup';
import { graph } from './graph';
import { launch } from './launch';
import { matches } from './matches';
import { phones } from './phones';
import { players } from './players';
import { scoring } from './scoring';
import { settings } from './settings';
import { sharing } from './sharing';
import type { Platform } from './tour';

const AREAS = { launch, scoring, matches, graph, players, analysis, sharing, backup, settings, phones };

/** The environment narrows a run, as in `AREA=scoring,graph SIZE=small LOCALE=ja`. */
const isWanted = (variable: string, name: string) => process.env[variable]?.split(',').includes(name) ?? true;

const runsOn =
  (platform: Platform) =>
  ({ only }: { only?: Platform[] }) =>
    only?.includes(platform) ?? true;

/** Every screen, sheet and dialog. The phone's and the browser's layout tests both walk this list. */
export const toursOn = (platform: Platform) =>
  Object.entries(AREAS)
    .filter(([area]) => isWanted('AREA', area))
    .flatMap(([area, tours]) =>
      tours.map((tour) => ({ ...tour, area, title: `${area}, from ${Object.keys(tour.stops)[0]}` })),
    )
    .filter(runsOn(platform));

export const LANGUAGES = (['en', 'ja'] as const).filter((language) => isWanted('LOCALE', language));

export interface Size {
  name: string;
  width: number;
  height: number;
  fontScale: number;
  only?: Platform[];
}

/** The steps are taken at this size. */
export const USUAL_SIZE: Size = { name: 'usual', width: 390, height: 844, fontScale: 1 };
export const LANDSCAPE: Size = { name: 'landscape', width: 844, height: 390, fontScale: 1 };

const SIZES: Size[] = [
  USUAL_SIZE,
  // A browser has no system text size.
  { ...USUAL_SIZE, name: 'large-text', fontScale: 1.35, only: ['ios', 'android'] },
  { name: 'small', width: 320, height: 568, fontScale: 1 },
  LANDSCAPE,
  { name: 'tablet', width: 1024, height: 1366, fontScale: 1, only: ['web'] },
];

export const sizesOn = (platform: Platform) =>
  SIZES.filter(runsOn(platform)).filter(({ name }) => isWanted('SIZE', name));
