import { type ReactElement, useState } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { ChartLabel } from '@/components/charts/ChartLabel';
import type { Plot, Series } from '@/components/charts/Curve';
import { LineChart } from '@/components/charts/LineChart';
import { Stepper } from '@/components/charts/Stepper';
import { sideMark } from '@/components/court/Markers';
import { ReviewCourt } from '@/components/court/ReviewCourt';
import { Card, EmptyCard } from '@/components/layout/Card';
import { useNameOf } from '@/components/shared/names';
import { joined, rallyEnding, scoreAfter, scoreLine, sideNames } from '@/components/shared/wording';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/tokens';
import { useText } from '@/hooks/useText';
import { MARKED_RUN, type Progression } from '@/services/analysis/match';
import type { RallyView } from '@/services/analysis/views';
import type { Match, Side } from '@/services/rules/model';
import { scoreOf } from '@/services/rules/sides';

interface Props {
  match: Match;
  progression: Progression;
  onOpen: (view: RallyView) => void;
}

const RUN_FILLS = { A: COLORS.teal[50], B: COLORS.orange[50] } as const;
const COURT_WIDTH = 240;

export function ProgressionCard({ match, progression, onOpen }: Props): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const { played, views, intervalAt } = progression;
  const [position, setPosition] = useState(-1);
  const title = t('graph.progression', { index: played.game.index, score: scoreLine(played.game) });
  if (views.length === 0) {
    return <EmptyCard title={title} why={t('match.noRallies')} />;
  }

  const runs = progression.runs.filter(({ length }) => length >= MARKED_RUN);
  const selected: RallyView | undefined = views[position];
  const lineOf = (side: Side): Series => ({
    ...sideMark(side),
    label: `${side} ${sideNames(match, side, nameOf)}`,
    line: side === 'A' ? 'solid' : 'dashed',
    values: played.states.map((state) => scoreOf(state, side)),
    dotAt: (at) => (at === views.length || at === intervalAt ? 'solid' : null),
    textAt: (at) =>
      at === views.length || (at === intervalAt && views.length - at > 2)
        ? String(scoreOf(played.states[at], side))
        : null,
  });
  const underlay = ({ x, top, bottom }: Plot): ReactElement => (
    <G>
      {runs.map(({ side, start, length }) => (
        <G key={start}>
          <Rect
            x={x(start)}
            y={top}
            width={x(start + length) - x(start)}
            height={bottom - top}
            fill={RUN_FILLS[side]}
          />
          <ChartLabel
            x={x(start + length / 2)}
            y={bottom + 11}
            color={sideMark(side).color}
            bold
          >{`${side}${length}`}</ChartLabel>
        </G>
      ))}
      {intervalAt !== null && (
        <G>
          <Path d={`M${x(intervalAt)} ${top - 4}V${bottom}`} stroke={COLORS.field} strokeDasharray="2 3" />
          <ChartLabel x={x(intervalAt) - 10} y={top - 8} anchor="end">
            {t('scoring.interval')}
          </ChartLabel>
        </G>
      )}
    </G>
  );
  const tickStep = views.length > 20 ? 10 : views.length > 6 ? 5 : 1;
  const summary = joined(
    title,
    intervalAt !== null && `${t('scoring.interval')} ${scoreLine(played.states[intervalAt])}`,
    ...runs.map(({ side, start, length }) =>
      t('graph.run', { side, length, score: scoreLine(played.states[start]) }),
    ),
  );
  const caption =
    selected &&
    joined(
      selected.rally.hitterId && nameOf(selected.rally.hitterId),
      rallyEnding(t, match.format, selected.rally),
    );
  return (
    <Card title={title} note={runs.length ? t('graph.runsNote') : undefined}>
      <LineChart
        testID={`progression-${played.game.index}`}
        summary={summary}
        series={[lineOf('A'), lineOf('B')]}
        xLabel={t('graph.rallyAxis')}
        yLabel={t('graph.pointsAxis')}
        xTicks={played.states.flatMap((_, at) =>
          at % tickStep ? [] : [{ position: at, lines: [String(at)] }],
        )}
        yMax={Math.max(played.game.scoreA, played.game.scoreB)}
        underlay={underlay}
        selected={selected ? position + 1 : null}
        onSelect={(at) => setPosition(Math.max(0, at - 1))}
      />
      <Stepper position={position} count={views.length} onStep={setPosition}>
        {selected ? (
          <Tappable testID="graph-rally" className="min-h-11 justify-center" onPress={() => onOpen(selected)}>
            <Text kind="label" tone="accent" className="text-center">
              {joined(t('rally.number', { seq: selected.rally.seq }), scoreAfter(selected.rally))}
            </Text>
            <Text kind="secondary" className="text-center">
              {caption}
            </Text>
          </Tappable>
        ) : (
          <Text kind="caption" tone="muted" className="text-center">
            {t('graph.touch')}
          </Text>
        )}
      </Stepper>
      {selected?.rally.landing && (
        <ReviewCourt
          width={COURT_WIDTH}
          format={match.format}
          label={caption ?? ''}
          selected={selected.rally}
        />
      )}
    </Card>
  );
}
