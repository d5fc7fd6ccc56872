import { expect, test } from './app';

const [LIGHT_INK, DARK_INK] = ['rgb(38, 38, 39)', 'rgb(241, 244, 243)'];

test.use({ serviceWorkers: 'block' });

test('the theme follows the system until one is chosen, and the choice is kept', async ({ app, page }) => {
  await app.open();
  await app.tap('tab-settings');
  const label = app.text('Appearance');
  await expect(label).toHaveCSS('color', LIGHT_INK);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(label).toHaveCSS('color', DARK_INK);
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(17, 20, 19)');

  await app.tap('theme-light');
  await expect(label).toHaveCSS('color', LIGHT_INK);
  await app.open();
  await app.tap('tab-settings');
  await expect(label).toHaveCSS('color', LIGHT_INK);
});

test('English asks for no Japanese font, and Japanese does not wait for one', async ({ app, page }) => {
  const unanswered = [];
  await page.route(/BIZUDPGothic/, (route) => void unanswered.push(route));
  await app.open();
  expect(unanswered).toHaveLength(0);

  await app.tap('tab-settings');
  await app.id('language').selectOption('ja');
  await expect(app.text('外観')).toBeVisible();
  await page.goto('/', { waitUntil: 'commit' });
  await expect(app.id('tab-matches')).toContainText('試合');
  await expect.poll(() => unanswered.length).toBeGreaterThan(0);
  await page.close();
});
