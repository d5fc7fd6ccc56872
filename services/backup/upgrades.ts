import type { FiledLists } from './schema';

const withFields = (entities: unknown[], fields: object): unknown[] =>
  entities.map((entity) => (entity && typeof entity === 'object' ? { ...fields, ...entity } : entity));

const toVersion2 = (file: FiledLists): FiledLists => ({
  ...file,
  players: withFields(file.players, { hand: null, formerIds: [] }),
  matches: withFields(file.matches, { ending: null, note: '', takenBackAt: null, isGuessed: false }),
});

const UPGRADES = [toVersion2];

export const BACKUP_VERSION = UPGRADES.length + 1;

/** A file's lists in the newest format. Their entities are checked afterwards. */
export const upgradeFile = (file: FiledLists, version: number): FiledLists =>
  UPGRADES.slice(version - 1).reduce((older, upgrade) => upgrade(older), file);
