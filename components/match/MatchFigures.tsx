import type { ReactElement } from 'react';
import {
  type Bar,
  type BarColumn,
  type BarRow,
  BarTable,
  type OpenRallies,
} from '@/components/charts/BarTable';
import { Card } from '@/components/layout/Card';
import { SideBadge } from '@/components/shared/SideBadge';
import { type NameOf, sideNames, wonOf } from '@/components/shared/wording';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { OUTCOME_COLORS, SIDE_COLORS } from '@/constants/tokens';
import { useText } from '@/hooks/useText';
import type { MatchAnalysis, SideFigures } from '@/services/analysis/match';
import type { Points } from '@/services/analysis/points';
import { ERROR_KINDS } from '@/services/analysis/views';
import { type Match, SHOT_TYPES, type Side, SIDES } from '@/services/rules/model';
import { otherSide, playersOn, sideOf, slotName } from '@/services/rules/sides';

interface Props {
  match: Match;
  analysis: MatchAnalysis;
  nameOf: NameOf;
  onOpen: OpenRallies;
}

function SideHeading({ side, text, isLink }: { side: Side; text: string; isLink?: boolean }): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <SideBadge side={side} />
      <Text kind="tag" tone={side} tight numberOfLines={2} className={isLink ? 'shrink underline' : 'shrink'}>
        {text}
      </Text>
    </View>
  );
}

const sideColumns = ({ match, nameOf }: Props): BarColumn[] =>
  SIDES.map((side) => {
    const label = sideNames(match, side, nameOf);
    return { label, color: SIDE_COLORS[side], heading: <SideHeading side={side} text={label} /> };
  });

const sideRow = (
  { sides }: MatchAnalysis,
  key: string,
  label: string,
  barOf: (points: Points) => Bar,
): BarRow => ({
  key,
  label,
  bars: SIDES.map((side) => barOf(sides[side].points)),
});

/** Where each side's points came from: the answer at the interval. */
export function PointSources({
  onPlayer,
  ...props
}: Props & { onPlayer: (playerId: string) => void }): ReactElement {
  const { t } = useText();
  const { analysis, match, nameOf } = props;
  const linkedNames = (side: Side): ReactElement[] =>
    playersOn(match, side).map((id) => (
      <Tappable
        key={id}
        testID={`analyse-${slotName(match, id)}`}
        aria-label={t('graph.analysePlayer', { name: nameOf(id) })}
        className="min-h-11 justify-center"
        onPress={() => onPlayer(id)}
      >
        <SideHeading isLink side={side} text={nameOf(id)} />
      </Tappable>
    ));
  const [a, b] = SIDES.map((side) => analysis.sides[side].points.total.won.length);
  return (
    <BarTable
      testID="sources"
      title={t('graph.sources', { score: `${a}–${b}` })}
      columns={sideColumns(props).map((column, at) => ({ ...column, heading: linkedNames(SIDES[at]) }))}
      whyEmpty={t('match.noRallies')}
      onOpen={props.onOpen}
      rows={(['own', 'opponent', 'unrecorded'] as const).map((source) =>
        sideRow(analysis, source, t(`source.won.${source}`), ({ sources }) => ({
          rallies: sources[source].won,
        })),
      )}
    />
  );
}

function Momentum(props: Props): ReactElement {
  const { t } = useText();
  const { sides } = props.analysis;
  const lines: [string, (own: SideFigures, other: SideFigures) => string | number][] = [
    [t('graph.longestRun'), (own) => own.longestRun],
    [t('graph.largestLead'), (own) => own.largestLead],
    [t('graph.gamePointsWon'), (own) => wonOf(own.gamePoints)],
    [
      t('graph.gamePointsSaved'),
      (_, { gamePoints }) => wonOf({ won: gamePoints.lost, lost: gamePoints.won }),
    ],
  ];
  return (
    <Card testID="momentum" title={t('graph.momentum')}>
      <View className="flex-row justify-end">
        {SIDES.map((side) => (
          <View key={side} className="w-1/4">
            <SideBadge side={side} />
          </View>
        ))}
      </View>
      {lines.map(([label, valueOf]) => (
        <View key={label} className="flex-row items-center">
          <Text kind="secondary" className="w-1/2 pr-2">
            {label}
          </Text>
          {SIDES.map((side) => {
            const value = valueOf(sides[side], sides[otherSide(side)]);
            return (
              <Text key={side} kind="label" accessibilityLabel={`${side}: ${value}`} className="w-1/4">
                {value}
              </Text>
            );
          })}
        </View>
      ))}
    </Card>
  );
}

export function MatchFigures(props: Props): ReactElement {
  const { t } = useText();
  const { match, analysis, nameOf, onOpen } = props;
  const table = { columns: sideColumns(props), onOpen };
  const byShot = (outcome: 'won' | 'lost'): BarRow[] =>
    SHOT_TYPES.map((shot) =>
      sideRow(analysis, shot, t(`shot.${shot}`), ({ shots }) => ({ rallies: shots[shot][outcome] })),
    );
  return (
    <>
      <BarTable
        {...table}
        testID="endings"
        title={t('graph.winnersAndErrors')}
        rows={[
          sideRow(analysis, 'winners', t('points.winners'), ({ sources }) => ({ rallies: sources.own.won })),
          sideRow(analysis, 'errors', t('points.errors'), ({ sources }) => ({ rallies: sources.own.lost })),
        ]}
      />
      {match.format === 'doubles' && (
        <BarTable
          testID="by-player"
          title={t('graph.byPlayer')}
          onOpen={onOpen}
          columns={[
            { label: t('points.winners'), color: OUTCOME_COLORS.won },
            { label: t('points.errors'), color: OUTCOME_COLORS.lost },
          ]}
          rows={[...analysis.players].map(([id, { won, lost }]) => ({
            key: id,
            label: nameOf(id),
            note: sideOf(match, id),
            bars: [{ rallies: won }, { rallies: lost }],
          }))}
        />
      )}
      <BarTable
        {...table}
        testID="error-kinds"
        title={t('points.errorsByKind')}
        whyEmpty={t('points.noErrors')}
        rows={ERROR_KINDS.map((kind) =>
          sideRow(analysis, kind, t(`errorKind.${kind}`), ({ errors }) => ({ rallies: errors[kind] })),
        )}
      />
      <BarTable
        {...table}
        testID="shot-winners"
        title={t('graph.winnersByShot')}
        whyEmpty={t('points.noShotWinners')}
        rows={byShot('won')}
      />
      <BarTable
        {...table}
        testID="shot-errors"
        title={t('points.errorsByShot')}
        whyEmpty={t('points.noShotErrors')}
        rows={byShot('lost')}
      />
      <BarTable
        {...table}
        testID="serve-rates"
        title={t('graph.serveRates')}
        rows={(['serving', 'receiving'] as const).map((key) =>
          sideRow(analysis, key, t(`situation.${key}`), ({ situations }) => ({ rate: situations[key] })),
        )}
      />
      <Momentum {...props} />
    </>
  );
}
