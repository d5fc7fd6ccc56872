import { type ReactElement, useState } from 'react';
import type { Series } from '@/components/charts/Curve';
import { LineChart } from '@/components/charts/LineChart';
import { SIDE_SHAPES } from '@/components/charts/shapes';
import { Stepper } from '@/components/charts/Stepper';
import { ReviewCourt } from '@/components/court/ReviewCourt';
import { Card } from '@/components/layout/Card';
import { useCardWidth } from '@/components/layout/Page';
import { useNameOf } from '@/components/shared/names';
import { joined, rallyEnding, scoreAfter, scoreLine, sideNames } from '@/components/shared/wording';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { useText } from '@/hooks/useText';
import { MARKED_RUN, type Progression } from '@/services/analysis/match';
import type { RallyView } from '@/services/analysis/views';
import type { Match, Side } from '@/services/rules/model';
import { scoreOf } from '@/services/rules/sides';
import { IntervalLine, RunBands, ScoreLines } from './progression-layers';

interface Props {
  match: Match;
  progression: Progression;
  onOpen: (view: RallyView) => void;
}

const COURT_WIDTH = 288;

export function ProgressionCard({ match, progression, onOpen }: Props): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const cardWidth = useCardWidth();
  const colors = useColors();
  const { played, views, steps, intervalAt } = progression;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const position = steps.findIndex(({ last }) => last.id === selectedId);
  const selected = position < 0 ? undefined : views[steps[position].last.seq - 1];
  const select = (at: number): void => setSelectedId(steps[at].last.id);

  const title = joined(
    t('graph.progression', { index: played.game.index, score: scoreLine(played.game) }),
    !played.game.winnerSide && match.ending && t(`endingKind.${match.ending.kind}`),
  );
  const runs = progression.runs.filter(({ length }) => length >= MARKED_RUN);
  const notes = [
    runs.length > 0 && t('graph.runsNote'),
    steps.some(({ last }) => last.filled) && t('graph.filledNote'),
  ];
  const printedInterval = intervalAt !== null && views.length - intervalAt > 2 ? intervalAt : null;
  const lineOf = (side: Side): Series => ({
    shape: SIDE_SHAPES[side],
    color: colors.side[side].solid,
    label: joined(side, sideNames(match, side, nameOf)),
    line: 'solid',
    // Only the scores that are printed: ScoreLines draws the lines.
    values: played.states.map((state, at) =>
      at === views.length || at === printedInterval ? scoreOf(state, side) : null,
    ),
    dotAt: () => 'solid',
    textAt: (at) => String(scoreOf(played.states[at], side)),
  });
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
      selected.rally.filled
        ? t('graph.filled', { count: steps[position].rallies.length })
        : rallyEnding(t, match.format, selected.rally),
    );
  return (
    <Card title={title} note={notes.filter(Boolean).join('\n')}>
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
        underlay={(plot) => (
          <>
            <RunBands plot={plot} runs={runs} />
            {intervalAt !== null && <IntervalLine plot={plot} at={intervalAt} />}
            <ScoreLines plot={plot} progression={progression} />
          </>
        )}
        selected={selected?.rally.seq ?? null}
        onSelect={(at) => select(steps.findIndex(({ last }) => last.seq >= at))}
      />
      <Stepper position={position} count={steps.length} onStep={select}>
        {selected ? (
          <Tappable testID="graph-rally" className="min-h-11 justify-center" onPress={() => onOpen(selected)}>
            <Text kind="label" tone="accent" className="text-center">
              {joined(
                !selected.rally.filled && t('rally.number', { seq: selected.rally.seq }),
                scoreAfter(selected.rally),
              )}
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
          width={Math.min(COURT_WIDTH, cardWidth)}
          format={match.format}
          label={caption ?? ''}
          selected={selected.rally}
        />
      )}
    </Card>
  );
}
