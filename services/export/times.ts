import { lightFormat } from 'date-fns/lightFormat';
import { localDay } from '../rules/days';
import type { MatchRecord, Rally } from '../rules/model';

const LONGEST_MATCH_MS = 3 * 60 * 60 * 1000;

const enteredAt = (rally: Rally | undefined): number | null =>
  rally && !rally.filled ? rally.createdAt : null;

/**
 * The local times of the first and last rally, each empty unless it can be the time of play. A typed score,
 * a match scored from video on another day and a rally put in afterwards only say when they were entered.
 */
export function playingTimes({ match, games }: MatchRecord): { start: string; end: string } {
  const rallies = games.flatMap((played) => played.rallies.slice(0, played.countedRallies));
  const earliest = Math.min(...rallies.map(({ createdAt }) => createdAt));
  if (!rallies.length || localDay(new Date(earliest)) !== match.date) return { start: '', end: '' };
  const last = match.status === 'in_progress' ? null : enteredAt(rallies.at(-1));
  return {
    start: enteredAt(rallies[0]) === earliest ? lightFormat(earliest, 'HH:mm') : '',
    end: last && last - earliest <= LONGEST_MATCH_MS ? lightFormat(last, 'HH:mm') : '',
  };
}
