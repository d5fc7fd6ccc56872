import { percent, percentOf, rateWithCount, wonOf } from '@/components/charts/wording';
import { joined, matchTitle, type NameOf } from '@/components/shared/wording';
import type { Translate, Wording } from '@/hooks/useText';
import type { Figure } from '@/services/analysis/figures';
import type { MatchFilter, Period } from '@/services/analysis/filter';
import { type Finding, hasEnoughOthers, MIN_OTHERS } from '@/services/analysis/findings';
import type { Profile } from '@/services/analysis/profile';
import type { PlayerRecord } from '@/services/analysis/record';
import type { BiggestSource, CommonestShots } from '@/services/analysis/summary';
import { type Outcome, OUTCOMES } from '@/services/analysis/views';
import {
  type Hands,
  isJudged,
  type ListedZone,
  strokeAt,
  type ZoneFigures,
  zonePercent,
} from '@/services/analysis/zone-figures';
import { columnOf, type Half, rowOf, type Zone } from '@/services/analysis/zones';
import type { EndingKind, Match, ShotType } from '@/services/rules/model';

/** Such as "Own half, rear left (backhand)". */
export function zoneName(t: Translate, half: Half, zone: Zone, hands: Hands): string {
  const name = t(`zoneName.${half}`, { place: t(`zone.${rowOf(zone)}.${columnOf(zone)}`).toLowerCase() });
  const stroke = strokeAt(hands, half, zone);
  return stroke ? t(`zoneName.${stroke}`, { name }) : name;
}

/** A heading, with the shot filter that its figures are under. */
export const underShot = (t: Translate, title: string, { shot }: ZoneFigures): string =>
  joined(title, shot && t(`shots.${shot}`));

export const zoneRate = (figure: Figure): string =>
  figure.of > 0 ? `${zonePercent(figure)}% (${wonOf(figure)})` : '0/0';

interface ZoneWords {
  name: string;
  rate: string;
  /** How the others do there. */
  standing: string;
  /** How a weak zone is missed, and the shot behind it with that shot's net errors. */
  shots: string;
}

const MOST_NAMED = 2;

const shotList = (t: Translate, shots: readonly ShotType[]): string =>
  shots.map((shot) => t(`shots.${shot}`)).join(t('summary.listJoin'));

function shotsBehind(t: Translate, { kind, shots, netErrors }: ListedZone): string {
  if (shots.keys.length === 0) return t('zones.shotsSkipped');
  if (shots.keys.length > MOST_NAMED) return t('zoneList.noLeader');
  const leading = t(`zoneList.${kind}`, {
    shots: shotList(t, shots.keys),
    part: shots.keys.length > 1 ? t('zoneList.each', { part: shots.count }) : shots.count,
    of: shots.of,
  });
  return netErrors === null ? leading : t('zoneList.netted', { shots: leading, count: netErrors });
}

export function zoneWords(t: Translate, listed: ListedZone, hands: Hands): ZoneWords {
  const { half, zone, figure, miss, standing } = listed;
  return {
    name: zoneName(t, half, zone, hands),
    rate: half === 'attack' ? zoneRate(figure) : rateWithCount(figure),
    standing: standing ? t(`others.${standing}`, { value: percent(figure.others ?? 0) }) : '',
    shots: joined(miss?.keys.length === 1 && t(`zoneList.mostly.${miss.keys[0]}`), shotsBehind(t, listed)),
  };
}

export const zoneListTitle = (t: Translate, { format }: ZoneFigures, kind: ListedZone['kind']): string =>
  t(`zones.${kind !== 'conceded' ? kind : format === 'doubles' ? 'mostConcededPair' : 'mostConceded'}`);

export const whyNoZones = (t: Translate, zones: ZoneFigures, kind: ListedZone['kind']): string =>
  t(`zones.none.${kind === 'conceded' || zones.attack.some(isJudged) ? kind : 'judged'}`);

interface FindingWords {
  /** "Strength" or "Work on". */
  mark: string;
  /** A few words, such as "Defending smashes". */
  title: string;
  sentence: string;
  /** The format, and the opponent if the filter names one. */
  scope: string;
}

export function findingWords(
  t: Translate,
  finding: Finding,
  hands: Hands,
  opponent?: string | null,
): FindingWords {
  const { topic, figure, format, outweighedBy } = finding;
  const key =
    topic.kind === 'shot'
      ? topic.family
      : topic.kind === 'zone'
        ? topic.half
        : topic.kind === 'error'
          ? topic.error
          : topic.outcome;
  const shots = topic.kind === 'shot' ? t(`shots.${topic.shot}`) : '';
  const court = topic.kind === 'from' ? t(`courtRow.${topic.row}`) : '';
  const zone = topic.kind === 'zone' ? zoneName(t, topic.half, topic.zone, hands) : '';
  const asPair = format === 'doubles' ? t('finding.asPair') : '';
  const claim = t(`finding.claim.${key}`, { shots, court, zone, asPair, share: percentOf(figure) });
  return {
    mark: t(finding.isStrength ? 'finding.strength' : 'finding.weakness'),
    title: t(`finding.title.${key}`, {
      shots: shots.toLowerCase(),
      row: topic.kind === 'from' && t(`zoneRow.${topic.row}`),
    }),
    sentence: t('finding.sentence', {
      caveat: outweighedBy
        ? t(`finding.caveat.${finding.isStrength ? (topic.kind === 'zone' ? 'out' : 'lost') : 'won'}`, {
            part: outweighedBy,
          })
        : '',
      claim,
      part: figure.count,
      of: figure.of,
      others: percent(figure.others!),
    }),
    scope: joined(t(`format.${format}`), opponent && t('filter.against', { name: opponent })),
  };
}

export function whyNoFindings(t: Translate, { recordedGames, samples }: Profile): string {
  if (recordedGames === 0) return t('finding.why.noShots');
  return samples.some(hasEnoughOthers)
    ? t('finding.why.alike')
    : t('finding.why.fewOthers', { needed: MIN_OTHERS });
}

export function commonestWords(
  t: Translate,
  outcome: Outcome,
  { shots, figure }: CommonestShots,
): { title: string; evidence: string } {
  const { count, of, others } = figure;
  return {
    title: t(`summary.commonest.${outcome}`, {
      shots: shots.length > MOST_NAMED ? t('zoneList.noLeader') : shotList(t, shots),
    }),
    evidence: joined(
      t('summary.partOf', { part: shots.length > 1 ? t('zoneList.each', { part: count }) : count, of }),
      others !== null && t('others.beside', { own: percentOf(figure), others: percent(others) }),
    ),
  };
}

/** How many players and rallies the others are. */
export function othersText(t: Translate, { others }: Profile): string {
  if (!others) return t('others.counting');
  if (others.players === 0) return t('others.nobody');
  return t('others.basis', {
    players: t('count.players', { count: others.players }),
    rallies: t('count.rallies', { count: others.rallies }),
  });
}

export const perGameWords = (
  t: Translate,
  { perGame, othersPerGame }: BiggestSource,
): { own: string; others: string } => ({
  own: t('summary.perGame', { value: perGame.toFixed(1) }),
  others: othersPerGame === null ? '' : t('others.figure', { value: othersPerGame.toFixed(1) }),
});

/** Such as "5 won, 3 lost (1 won by retirement) · walkovers received: 1". */
export function recordText(t: Translate, { won, lost, unfinished, endings }: PlayerRecord): string {
  const told = (kind: EndingKind): string[] =>
    OUTCOMES.filter((outcome) => endings[kind][outcome] > 0).map((outcome) =>
      t(`record.${kind}.${outcome}`, { count: endings[kind][outcome] }),
    );
  const results = t('points.results', { won, lost });
  const early = [...told('retired'), ...told('disqualified')].join(t('summary.listJoin'));
  return joined(
    early ? t('record.including', { results, endings: early }) : results,
    ...told('walkover'),
    unfinished > 0 && t('points.unfinished', { count: unfinished }),
  );
}

/** Such as "8 matches · 679 rallies". */
export const basisText = (t: Translate, { matches, rallyCount }: Profile): string =>
  joined(t('count.matches', { count: matches.length }), t('count.rallies', { count: rallyCount }));

export function periodText({ t, day }: Wording, { from, to }: Period): string {
  if (from && to) return from === to ? day(from) : t('filter.range', { from: day(from), to: day(to) });
  if (from) return t('filter.since', { from: day(from) });
  return to ? t('filter.until', { to: day(to) }) : t('filter.preset.all');
}

export interface FilterPart {
  key: string;
  label: string;
  /** The change that takes it away. */
  cleared: Partial<MatchFilter>;
}

/** Names each filter in force. `matches` need only hold the filter's one match, if it has one. */
export function filterParts(
  wording: Wording,
  nameOf: NameOf,
  filter: MatchFilter,
  matches: readonly Match[],
): FilterPart[] {
  const { t } = wording;
  const { from, to, format, opponentId, partnerId, matchId } = filter;
  const match = matches.find(({ id }) => id === matchId);
  const part = (key: string, label: string | null, cleared: Partial<MatchFilter>): FilterPart[] =>
    label ? [{ key, label, cleared }] : [];
  return [
    ...part('format', format && t(`format.${format}`), { format: null }),
    ...part('period', (from ?? to) && periodText(wording, filter), { from: null, to: null }),
    ...part('partner', partnerId && t('filter.with', { name: nameOf(partnerId) }), { partnerId: null }),
    ...part('opponent', opponentId && t('filter.against', { name: nameOf(opponentId) }), {
      opponentId: null,
    }),
    ...part('match', matchId && (match ? matchTitle(t, match, nameOf) : t('filter.match')), {
      matchId: null,
    }),
  ];
}
