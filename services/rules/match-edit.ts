import type { Match, MatchRecord, ScoringSystem } from './model';
import { factsOf, replayMatch } from './replay';
import { everyoneIn } from './sides';
import { gamesWithPlayers, type Substitute, withPlayers } from './substitution';

type MatchForm = Pick<Match, 'title' | 'date' | 'sideA' | 'sideB'> & ScoringSystem;

/** What the user changed. Whatever is left out stays as stored, and so does a place that is null. */
export interface MatchEdit extends Partial<Omit<MatchForm, 'sideA' | 'sideB'>> {
  sideA?: (string | null)[];
  sideB?: (string | null)[];
}

export function editBetween(opened: MatchForm, form: MatchForm): MatchEdit {
  const { title, date, pointsPerGame, cap, bestOf } = form;
  const places = (side: 'sideA' | 'sideB'): MatchEdit | false =>
    form[side].join() !== opened[side].join() && {
      [side]: form[side].map((id, at) => (id === opened[side][at] ? null : id)),
    };
  return {
    ...(title.trim() !== opened.title.trim() && { title }),
    ...(date !== opened.date && { date }),
    // A cap makes sense only with its game length.
    ...((pointsPerGame !== opened.pointsPerGame || cap !== opened.cap) && { pointsPerGame, cap }),
    ...(bestOf !== opened.bestOf && { bestOf }),
    ...places('sideA'),
    ...places('sideB'),
  };
}

function successorIn(match: Match, edit: MatchEdit): Substitute {
  const successors = (['sideA', 'sideB'] as const).flatMap((side) =>
    match[side].map((id, at) => edit[side]?.[at] ?? id),
  );
  return (playerId) => successors[everyoneIn(match).indexOf(playerId)];
}

/** Saving a repaired match, changed or not, confirms what was guessed. */
export const editedMatch = (match: Match, edit: MatchEdit): Match => ({
  ...withPlayers(match, successorIn(match, edit)),
  title: edit.title?.trim() ?? match.title,
  date: edit.date ?? match.date,
  pointsPerGame: edit.pointsPerGame ?? match.pointsPerGame,
  cap: edit.cap ?? match.cap,
  bestOf: edit.bestOf ?? match.bestOf,
  isGuessed: false,
});

/** Serves and shots stay with the place, and stored calls stand. */
export const editedRecord = (record: MatchRecord, edit: MatchEdit): MatchRecord =>
  replayMatch(
    editedMatch(record.match, edit),
    gamesWithPlayers(factsOf(record), successorIn(record.match, edit)),
  );
