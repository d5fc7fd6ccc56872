import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import * as files from '@/services/device/files';
import { fileOf } from '@/testing/device';
import { launch, press, tapCourtBox, type } from '@/testing/phone/app';
import { mountedProps, phoneFaults } from '@/testing/phone/faults';
import { overlaySites } from '@/testing/phone/overlay-sites';
import { resize, settle, wait } from '@/testing/phone/window';
import { LANGUAGES, sizesOn, toursOn, USUAL_SIZE } from '@/testing/screens';
import { FaultList } from '@/testing/screens/faults';
import { NEVER_DRAWN_ON } from '@/testing/screens/phones';
import { type Step, storedFor } from '@/testing/screens/tour';
import { sourceFiles } from '@/testing/source-files';

async function take(step: Step) {
  if (typeof step === 'string') return press(step);
  if ('type' in step) return type(step.into, step.type);
  if ('court' in step) return tapCourtBox(...step.court);
  const file = step.file === null ? { size: 1, bytes: () => new Promise(() => {}) } : fileOf(step.file);
  jest.spyOn(files, 'pickFile').mockResolvedValueOnce(file);
  await press(step.via);
}

const routes = new Set<string>();
const reached = new Set<string>();

function noteWhatIsMounted() {
  for (const { route, navigation, siteOfSheet, siteOfDialog, siteOfConfirmDialog, open } of mountedProps()) {
    for (const name of navigation?.getState().routeNames ?? []) routes.add(name);
    reached.add(route?.name).add(siteOfDialog).add(siteOfConfirmDialog);
    if (open !== false) reached.add(siteOfSheet);
  }
}

describe.each(LANGUAGES)('every screen fits in %s', (language) => {
  for (const tour of toursOn(Platform.OS)) {
    test(tour.title, async () => {
      const faults = new FaultList();
      getLocales.mockReturnValue([{ languageCode: language }]);
      await launch(await storedFor(tour));
      for (const [stop, steps] of Object.entries(tour.stops)) {
        for (const step of steps) await take(step);
        await wait(300);
        await settle();
        noteWhatIsMounted();
        for (const size of sizesOn(Platform.OS)) {
          await resize(size);
          faults.add(stop, size.name, phoneFaults());
        }
        await resize(USUAL_SIZE);
      }
      expect(faults.lines).toEqual([]);
    });
  }
});

(process.env.AREA ? test.skip : test)('the tours above reach every route, sheet and dialog', () => {
  const overlays = sourceFiles('.tsx')
    .filter((path) => path !== resolve(NEVER_DRAWN_ON[Platform.OS]))
    .flatMap((path) => overlaySites(readFileSync(path, 'utf8'), path));
  expect(routes).toContain('Scoring');
  expect([...routes, ...overlays].filter((name) => !reached.has(name))).toEqual([]);
});
