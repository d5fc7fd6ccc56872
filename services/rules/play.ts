import type {
  GameLength,
  Lineup,
  Opening,
  PlayState,
  Score,
  ScoringSystem,
  Service,
  ServiceCourt,
  Settings,
  Side,
} from './model';
import { bySide, otherSide, partnerOf, playersOn, scoreOf, sideOf } from './sides';

/** The caps on offer for each game length, the default first. */
export const CAP_CHOICES: Record<GameLength, readonly number[]> = {
  21: [30],
  15: [24, 21, 17, 15],
  11: [20, 15, 11],
};

export const gamesToWin = (system: ScoringSystem): number => Math.ceil(system.bestOf / 2);

const intervalScore = (system: ScoringSystem): number => Math.ceil(system.pointsPerGame / 2);

export const serviceCourtAt = (serverScore: number): ServiceCourt =>
  serverScore % 2 === 0 ? 'right' : 'left';

const winsGame = (system: ScoringSystem, own: number, other: number): boolean =>
  own >= system.cap || (own >= system.pointsPerGame && own - other >= 2);

export const winnerAt = (system: ScoringSystem, { scoreA, scoreB }: Score): Side | null =>
  winsGame(system, scoreA, scoreB) ? 'A' : winsGame(system, scoreB, scoreA) ? 'B' : null;

/** Whether `side` wins the game by taking the next rally. */
export const hasGamePoint = (system: ScoringSystem, score: Score, side: Side): boolean =>
  winsGame(system, scoreOf(score, side) + 1, scoreOf(score, otherSide(side)));

export function openingState(lineup: Lineup, opening: Opening, gameIndex: number): PlayState {
  const { firstServerId: serverId, firstReceiverId: receiverId } = opening;
  const servingSide = sideOf(lineup, serverId);
  return {
    scoreA: 0,
    scoreB: 0,
    servingSide,
    serverId,
    receiverId,
    serviceCourt: 'right',
    rightCourt: servingSide === 'A' ? { A: serverId, B: receiverId } : { A: receiverId, B: serverId },
    endsChanged: gameIndex % 2 === 0,
    atInterval: false,
    winner: null,
  };
}

export function stateAfter(
  match: Lineup & ScoringSystem,
  gameIndex: number,
  before: PlayState,
  pointTo: Side,
): PlayState {
  const loser = otherSide(pointTo);
  const points = scoreOf(before, pointTo) + 1;
  const rightCourt =
    pointTo === before.servingSide
      ? { ...before.rightCourt, [pointTo]: partnerOf(match, before.rightCourt[pointTo]) }
      : before.rightCourt;
  const serviceCourt = serviceCourtAt(points);
  const fromRight = serviceCourt === 'right';
  const atInterval = points === intervalScore(match) && scoreOf(before, loser) < points;
  return {
    scoreA: pointTo === 'A' ? points : before.scoreA,
    scoreB: pointTo === 'B' ? points : before.scoreB,
    servingSide: pointTo,
    serverId: fromRight ? rightCourt[pointTo] : partnerOf(match, rightCourt[pointTo]),
    receiverId: fromRight ? rightCourt[loser] : partnerOf(match, rightCourt[loser]),
    serviceCourt,
    rightCourt,
    endsChanged: before.endsChanged !== (atInterval && gameIndex === match.bestOf),
    atInterval,
    winner: hasGamePoint(match, before, pointTo) ? pointTo : null,
  };
}

/** Stands the named players in the service courts. The last rally still says which side serves, and from where. */
export function withService(lineup: Lineup, state: PlayState, service: Service): PlayState {
  const inCourt = bySide((side) => (side === state.servingSide ? state.serverId : state.receiverId));
  for (const id of [service.receiverId, service.serverId]) inCourt[sideOf(lineup, id)] = id;
  return {
    ...state,
    serverId: inCourt[state.servingSide],
    receiverId: inCourt[otherSide(state.servingSide)],
    rightCourt: state.serviceCourt === 'right' ? inCourt : bySide((side) => partnerOf(lineup, inCourt[side])),
  };
}

/** The wished first server and receiver where they are allowed, and else the first who are. */
export function openingAmong(lineup: Lineup, servers: readonly string[], wish: Partial<Opening>): Opening {
  const firstServerId = servers.find((id) => id === wish.firstServerId) ?? servers[0] ?? '';
  const receivers = playersOn(lineup, otherSide(sideOf(lineup, firstServerId)));
  return {
    firstServerId,
    firstReceiverId: receivers.find((id) => id === wish.firstReceiverId) ?? receivers[0] ?? '',
  };
}

export function preferredCap(settings: Settings, pointsPerGame: GameLength): number {
  const choices = CAP_CHOICES[pointsPerGame];
  return choices.find((cap) => cap === settings.caps[pointsPerGame]) ?? choices[0];
}
