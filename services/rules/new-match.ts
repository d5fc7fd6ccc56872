import type { Match, ScoringSystem } from './model';
import type { MatchDetails } from './validation';

/** A match before anything has happened in it. */
export const newMatch = (
  setup: MatchDetails & ScoringSystem & Pick<Match, 'id' | 'firstServerId'>,
  createdAt: string,
): Match => ({
  ...setup,
  title: setup.title.trim(),
  status: 'in_progress',
  winnerSide: null,
  endsSwapped: false,
  ending: null,
  note: '',
  takenBackAt: null,
  isGuessed: false,
  createdAt,
  updatedAt: createdAt,
});
