import type { ReactElement, ReactNode } from 'react';
import { Card, EmptyCard } from '@/components/layout/Card';
import { joined } from '@/components/shared/wording';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { type Figure, shareOf } from '@/services/analysis/figures';
import type { OpenFigure } from './FigureSheet';
import { CountMeter, Meter } from './Meter';
import { percent, rateWithCount } from './wording';

export interface BarRow {
  key: string;
  label?: string;
  note?: string;
  /** Its bars run from 0 to 100%. Otherwise they are counts, on the card's one scale. */
  isRate?: boolean;
  /** In place of the columns' colours. */
  color?: string;
  /** One for each column. */
  bars: (Figure & { caption?: string })[];
}

export interface BarColumn {
  label: string;
  color: string;
  /** Shown in place of the label. */
  heading?: ReactNode;
}

interface Props {
  title: string;
  testID: string;
  columns: readonly BarColumn[];
  rows: readonly BarRow[];
  /** Given, rows without rallies are left out, and this is said if none is left. */
  whyEmpty?: string;
  note?: string;
  onOpen: OpenFigure;
}

interface BarProps {
  figure: BarRow['bars'][number];
  name: string;
  color: string;
  /** The card's largest count; null for a rate. */
  most: number | null;
  testID: string;
  onOpen: OpenFigure;
}

function Bar({ figure, name, color, most, testID, onOpen }: BarProps): ReactElement {
  const { t } = useText();
  const { count, of, others, caption } = figure;
  const isEmpty = (most ? count : of) === 0;
  const text = most ? String(count) : rateWithCount(figure);
  const othersText =
    others !== null && `${t('others.name')} ${most ? Math.round(others * of) : percent(others)}`;
  const value = (
    <Text kind="label" tone={isEmpty ? 'muted' : 'ink'} tight>
      {text}
    </Text>
  );
  return (
    <Tappable
      testID={testID}
      aria-label={joined(`${name}: ${text}`, othersText)}
      disabled={isEmpty}
      className="min-h-11 flex-1 justify-center gap-1 pb-1"
      onPress={() => onOpen({ title: name, figure })}
    >
      {caption ? (
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          {value}
          <Text kind="caption" tone="soft" tight whole numberOfLines={2} className="shrink">
            {caption}
          </Text>
        </View>
      ) : (
        value
      )}
      {most ? (
        <CountMeter figure={figure} most={most} color={color} />
      ) : (
        <Meter share={shareOf(figure) ?? 0} others={others} color={color} />
      )}
    </Tappable>
  );
}

/** Horizontal bars. Each prints its value and opens the rallies behind it. */
export function BarCard({ title, testID, columns, rows, whyEmpty, note, onOpen }: Props): ReactElement {
  const shown = rows.filter(
    ({ bars, isRate }) => !whyEmpty || bars.some(({ count, of }) => (isRate ? of : count)),
  );
  if (whyEmpty && shown.length === 0)
    return <EmptyCard title={title} testID={testID} why={whyEmpty} note={note} />;
  const most = Math.max(
    1,
    ...shown.flatMap(({ bars, isRate }) => (isRate ? [] : bars.map(({ count }) => count))),
  );
  const hasLabels = shown[0].label !== undefined;
  const labelWidth = columns.length > 2 ? 'w-[26%]' : 'w-[30%]';
  const gap = columns.length > 2 ? 'gap-1' : 'gap-3';
  return (
    <Card title={title} testID={testID} note={note}>
      <View>
        {columns.length > 1 && (
          <View className={`flex-row items-end border-b border-line pb-1 ${gap}`}>
            {hasLabels && <View className={labelWidth} />}
            {columns.map(({ label, heading }, at) => (
              <View key={at} className="flex-1">
                {heading ?? (
                  <Text kind="tag" tone="soft" tight whole numberOfLines={2}>
                    {label}
                  </Text>
                )}
              </View>
            ))}
          </View>
        )}
        {shown.map((row) => (
          <View key={row.key} className={`flex-row ${hasLabels ? 'items-center' : 'items-end'} ${gap}`}>
            {hasLabels && (
              <View className={labelWidth}>
                <Text kind={columns.length > 2 ? 'caption' : 'secondary'} tight whole numberOfLines={2}>
                  {row.label}
                </Text>
                {row.note ? (
                  <Text kind="caption" tone="muted">
                    {row.note}
                  </Text>
                ) : null}
              </View>
            )}
            {row.bars.map((figure, at) => (
              <Bar
                key={at}
                figure={figure}
                name={joined(row.label, columns[at].label, figure.caption)}
                color={row.color ?? columns[at].color}
                most={row.isRate ? null : most}
                testID={`${testID}-${row.key}-${at}`}
                onOpen={onOpen}
              />
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}
