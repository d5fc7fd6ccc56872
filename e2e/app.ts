import { readFileSync } from 'node:fs';
import { test as base, expect, type Page } from '@playwright/test';
import { memoryStore } from '@/services/storage/memory-store';
import { createRepository } from '@/services/storage/repository';
import { referencePath } from '@/testing/reference';
import { type Club, storedValues } from '@/testing/samples';

/** The app as a scorer's thumb reaches it. */
export class App {
  constructor(readonly page: Page) {}

  /** Screens underneath stay in the document, so only what shows is found. */
  id(testId: string | RegExp) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async tap(...testIds: string[]) {
    for (const testId of testIds) await this.id(testId).tap();
  }

  async open(stored?: Club | Map<string, string>) {
    if (stored) {
      const values = stored instanceof Map ? stored : await storedValues(stored);
      await this.page.goto('/metadata.json');
      await this.page.evaluate(
        (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
        [...values],
      );
    }
    await this.page.goto('/');
    await expect(this.id('tab-matches')).toBeVisible();
  }

  async addPlayer(name: string, team = '') {
    await this.tap('tab-players', 'add-player');
    await this.id('name-input').fill(name);
    await this.id('team-input').fill(team);
    await this.tap('dialog-confirm');
    await expect(this.id('name-input')).toBeHidden();
  }

  async seat(slot: string, name: string) {
    await this.tap(`slot-${slot}`);
    await this.id(/^pick-/)
      .filter({ hasText: name })
      .tap();
  }

  /** The page position of a stored spot, worked out from the court's box and its end labels. */
  async pointOf(x: number, y: number, court = 'court') {
    const box = (await this.id(court).boundingBox())!;
    const endA = (await this.id('end-A').boundingBox())!;
    const sideways = box.width > box.height;
    const isANear = sideways ? endA.x < box.x + box.width / 2 : endA.y > box.y + box.height / 2;
    const [across, along] = isANear ? [x, y] : [1 - x, 1 - y];
    return sideways
      ? { x: box.x + along * box.width, y: box.y + across * box.height }
      : { x: box.x + across * box.width, y: box.y + (1 - along) * box.height };
  }

  async tapCourt(x: number, y: number, court = 'court') {
    await this.pause();
    const point = await this.pointOf(x, y, court);
    await this.page.touchscreen.tap(point.x, point.y);
  }

  /** Waits out the moment in which a tap on the same spot would count as a double tap. */
  async pause() {
    await expect(this.page.getByTestId('tap-shield')).toHaveCount(0);
  }

  async rally(x: number, y: number, hitter: string, shot: string) {
    await this.tapCourt(x, y);
    await this.tap(`hitter-${hitter}`, `shot-${shot}`);
    await expect(this.id('shot-skip')).toBeHidden();
  }

  async expectScore(a: number, b: number) {
    await expect(this.id('score-A')).toHaveText(String(a));
    await expect(this.id('score-B')).toHaveText(String(b));
  }

  async chooseBackup(file: string | Buffer) {
    await this.tap('tab-settings');
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap('restore-backup');
    await (
      await chooser
    ).setFiles(
      typeof file === 'string' ? file : { name: 'backup.json', mimeType: 'application/json', buffer: file },
    );
  }

  async restore(file: string | Buffer) {
    await this.chooseBackup(file);
    await expect(this.id('toast')).toBeHidden();
    await this.tap('restore-confirm');
    await expect(this.id('toast')).toBeVisible();
  }

  async openWithShuttleSet() {
    await this.open();
    await this.restore(referencePath('shuttleset-backup.json'));
    // Its row shortens the page while it shows.
    await expect(this.id('toast')).toBeHidden();
  }

  async saveBackup() {
    await this.tap('tab-settings');
    const download = this.page.waitForEvent('download');
    await this.tap('save-backup');
    return readFileSync(await (await download).path());
  }

  async analyse(name: string) {
    await this.tap('tab-players');
    await this.id('player-search').fill(name);
    await this.id(/^player-(?!search)/)
      .filter({ has: this.page.getByText(name, { exact: true }) })
      .tap();
  }

  async stored() {
    return new Map<string, string>(await this.page.evaluate(() => Object.entries(localStorage)));
  }

  async records() {
    const repository = createRepository(memoryStore(await this.stored()));
    return repository.read(
      async ({ matches, records }) => (await records.list(await matches.list())).records,
    );
  }

  /** Leaves no room for any value to grow. */
  async fillStorage() {
    await this.page.evaluate(() => {
      let filler = '';
      for (let step = 2 ** 23; step >= 1; step /= 2) {
        try {
          localStorage.setItem('filler', filler + 'x'.repeat(step));
          filler += 'x'.repeat(step);
        } catch {}
      }
    });
  }
}

/** Every test also fails on an uncaught error, and on any request to another host. */
export const test = base.extend<{ app: App }>({
  app: async ({ page, baseURL }, run) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('request', (request) => {
      if (
        !request
          .url()
          .replace(/^blob:/, '')
          .startsWith(baseURL!) &&
        !request.url().startsWith('data:')
      )
        faults.push(request.url());
    });
    await run(new App(page));
    expect(faults).toEqual([]);
  },
});

export { expect };
