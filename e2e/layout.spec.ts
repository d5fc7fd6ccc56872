import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { LANGUAGES, type Size, sizesOn, toursOn, USUAL_SIZE } from '@/testing/screens';
import { FaultList, layoutFaults } from '@/testing/screens/faults';
import { type Step, storedFor } from '@/testing/screens/tour';
import { type App, expect, test } from './app';
import { surveyPage } from './layout-survey';

/** A folder for pictures of every stop, light and dark. */
const SHOTS = process.env.SHOTS;

async function take(app: App, step: Step) {
  if (typeof step === 'string') return app.tap(step);
  if ('type' in step) return app.id(step.into).fill(step.type);
  if ('court' in step) {
    await app.pause();
    const { x, y, width, height } = (await app.id('court').boundingBox())!;
    return app.page.touchscreen.tap(x + step.court[0] * width, y + step.court[1] * height);
  }
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap(step.via)]);
  await chooser.setFiles({
    name: 'picked.json',
    mimeType: 'application/json',
    buffer: Buffer.from(step.file),
  });
}

/** Runs in the page. Waits for the fonts, and for three frames in which nothing changes. */
async function settle() {
  let quietFrames = 0;
  const observer = new MutationObserver(() => (quietFrames = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (quietFrames++ < 3) {
    await new Promise(requestAnimationFrame);
    await document.fonts.ready;
  }
  observer.disconnect();
}

async function resize(page: Page, { width, height }: Size) {
  await page.setViewportSize({ width, height });
  await page.evaluate(settle);
}

async function accessFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

async function photograph(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(settle);
    await page.screenshot({ path: `${SHOTS}/${name}-${colorScheme}.png` });
  }
}

for (const language of LANGUAGES) {
  test.describe(`every screen fits in ${language}`, () => {
    test.use({ locale: { en: 'en-GB', ja: 'ja-JP' }[language] });

    for (const tour of toursOn('web')) {
      test(tour.title, async ({ app, page }) => {
        const faults = new FaultList();
        await app.open(await storedFor(tour));
        for (const [stop, steps] of Object.entries(tour.stops)) {
          for (const step of steps) await take(app, step);
          for (const size of sizesOn('web')) {
            await resize(page, size);
            const found = layoutFaults(await page.evaluate(surveyPage));
            if (SHOTS) await photograph(page, `${tour.area}-${stop}-${size.name}-${language}`);
            else if (size === USUAL_SIZE && language === 'en') found.push(...(await accessFaults(page)));
            faults.add(stop, size.name, found);
          }
          await resize(page, USUAL_SIZE);
        }
        expect(faults.lines).toEqual([]);
      });
    }
  });
}

test('planted faults are caught', async ({ page }) => {
  const text = (words: string, style: string) =>
    `<div><span dir="auto" style="display: block; overflow-wrap: break-word; ${style}">${words}</span></div>`;
  await page.setContent(`<meta name="viewport" content="width=device-width"><div id="root" style="font: 20px monospace">
    <div role="button" data-testid="tiny" style="width: 40px; height: 44px"></div>
    ${text('13/25', 'width: 4.5ch')}
    ${text('KOSETSKAYA', 'width: 9.5ch')}
    ${text('アウト', 'width: 1px; padding-right: 50px')}
    ${text('Smash', 'width: 3ch; overflow: hidden; white-space: nowrap')}
    ${text('Too wide', 'width: 500px')}
    ${text('Words may wrap', 'width: 6ch')}
  </div>`);
  expect(layoutFaults(await page.evaluate(surveyPage))).toEqual([
    'small: tiny 40×44',
    'off screen: Too wide',
    'breaks inside 13/2⏎5: 13/25',
    'breaks inside KOSETSKAY⏎A: KOSETSKAYA',
    'breaks inside ア⏎ウト: アウト',
    'breaks inside アウ⏎ト: アウト',
    'cut short: Smash',
  ]);
});
