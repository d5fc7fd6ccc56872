import { isCalendarDay, isoTime, localDay } from '../rules/days';
import { GAME_LENGTHS, type GameFacts, type Match, PLACEHOLDERS, type Player } from '../rules/model';
import { newMatch } from '../rules/new-match';
import { CAP_CHOICES } from '../rules/play';
import { replayMatch } from '../rules/replay';
import { type GameRow, slotFacing } from './game-rows';
import { unpackRallies } from './rally-rows';
import { slotsOf } from './rows';

export const lostName = (playerId: string): string => `? ${playerId.slice(0, 8)}`;

export const hasLostName = ({ id, name }: Player): boolean => name === lostName(id);

/** Takes the place of a player whose row is lost. */
export const standIn = (id: string, createdAt: string): Player => ({
  id,
  name: lostName(id),
  team: '',
  hand: null,
  formerIds: [],
  createdAt,
  updatedAt: createdAt,
});

const PARTNERS: unknown[] = [PLACEHOLDERS.sideA[1], PLACEHOLDERS.sideB[1]];

function namesAPartner(rows: readonly GameRow[], rallyTexts: readonly (string | null)[]): boolean {
  const slots = slotsOf(PLACEHOLDERS);
  const named = [
    ...rows.flatMap(([, server, receiver]) => [slots[server ?? 0], slots[receiver]]),
    ...rallyTexts
      .flatMap((raw) => unpackRallies(PLACEHOLDERS, raw).items)
      .flatMap(({ hitterId, serviceAfter }) => [hitterId, serviceAfter?.serverId, serviceAfter?.receiverId]),
  ];
  return named.some((id) => PARTNERS.includes(id));
}

/** Enough of a lost row to read the match's games and rallies. */
export function blankMatch(
  id: string,
  rows: readonly GameRow[],
  rallyTexts: readonly (string | null)[],
): Match {
  const perSide = namesAPartner(rows, rallyTexts) ? 2 : 1;
  const [, server, receiver] = rows[0] ?? ['', 0, 0];
  return newMatch(
    {
      id,
      title: '',
      date: isoTime(0).slice(0, 10),
      format: perSide === 1 ? 'singles' : 'doubles',
      sideA: PLACEHOLDERS.sideA.slice(0, perSide),
      sideB: PLACEHOLDERS.sideB.slice(0, perSide),
      pointsPerGame: 21,
      cap: 30,
      bestOf: 3,
      firstServerId: slotsOf(PLACEHOLDERS)[server ?? slotFacing(receiver, 0)]!,
    },
    isoTime(0),
  );
}

/** How many games end on their very last rally, or −1 if one ends before it. */
function fitOf(match: Match, games: readonly GameFacts[]): number {
  const played = replayMatch(match, games).games;
  if (played.some(({ states, rallies }) => states.length <= rallies.length)) return -1;
  return played.filter(({ game }) => game.winnerSide).length;
}

/** A blank match with the date and the rules that its play suggests. With no rallies it is today's. */
export function guessedMatch(blank: Match, games: readonly GameFacts[]): Match {
  const best = GAME_LENGTHS.flatMap((pointsPerGame) =>
    CAP_CHOICES[pointsPerGame].map((cap) => ({ ...blank, pointsPerGame, cap })),
  )
    .map((match) => ({ match, fit: fitOf(match, games) }))
    .reduce((most, each) => (each.fit > most.fit ? each : most));
  const bestOf = games.length === 1 && best.fit === 1 ? 1 : 3;
  const start = games.flatMap(({ rallies }) => rallies)[0]?.createdAt ?? new Date().setHours(0, 0, 0, 0);
  const day = localDay(new Date(start));
  const createdAt = isoTime(start);
  return {
    ...best.match,
    bestOf,
    isGuessed: true,
    date: isCalendarDay(day) ? day : blank.date,
    createdAt,
    updatedAt: createdAt,
  };
}
