import { createInstance } from 'i18next';
import { en, ja } from '@/constants/text';
import { isolated } from '@/services/export/isolate';
import type { Words } from '@/services/export/phrases';
import { shownNames } from '@/services/export/shown-names';
import type { Language, Player } from '@/services/rules/model';
import { SLOT_PLAYERS } from './samples';

/** What the app hands to an export, without the app. Days stay as they are stored. */
export function wordsFor(players: Player[] = SLOT_PLAYERS, language: Language = 'en'): Words {
  const i18n = createInstance();
  void i18n.init({
    resources: { [language]: { translation: { en, ja }[language] } },
    lng: language,
    initAsync: false,
    interpolation: { escape: isolated },
  });
  const names = shownNames(players);
  const byId = new Map(players.map((player) => [player.id, player]));
  return {
    t: i18n.t,
    language,
    day: String,
    nameOf: (id) => names.get(id)!,
    playerOf: (id) => byId.get(id)!,
  };
}
