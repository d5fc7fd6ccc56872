import type { ReactElement, ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { Card, EmptyCard } from '@/components/layout/Card';
import { joined, rateWithCount } from '@/components/shared/wording';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { COLORS } from '@/constants/tokens';
import { type RallyView, rateOf, sizeOf, type Tally } from '@/services/analysis/views';

export type OpenRallies = (title: string, rallies: readonly RallyView[]) => void;

/** A bar counts `rallies`, or shows the win rate of `rate`. */
export type Bar = ({ rallies: readonly RallyView[] } | { rate: Tally }) & { caption?: string };

export interface BarRow {
  key: string;
  label?: string;
  note?: string;
  /** One for each column. */
  bars: Bar[];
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
  onOpen: OpenRallies;
}

const BAR_HEIGHT = 8;

const countOf = (bar: Bar): number => ('rate' in bar ? sizeOf(bar.rate) : bar.rallies.length);

interface CellProps {
  bar: Bar;
  name: string;
  color: string;
  most: number;
  testID: string;
  onOpen: OpenRallies;
}

function Cell({ bar, name, color, most, testID, onOpen }: CellProps): ReactElement {
  const count = countOf(bar);
  const text = 'rate' in bar ? rateWithCount(bar.rate) : String(count);
  const share = 'rate' in bar ? (rateOf(bar.rate) ?? 0) : count / most;
  return (
    <Tappable
      testID={testID}
      aria-label={`${name}: ${text}`}
      disabled={count === 0}
      className="min-h-11 flex-1 justify-center gap-1 py-1"
      onPress={() => onOpen(name, 'rate' in bar ? [...bar.rate.won, ...bar.rate.lost] : bar.rallies)}
    >
      <Text kind="label" tone={count ? 'ink' : 'muted'}>
        {text}
        {bar.caption ? <Text kind="caption" tone="soft">{`  ${bar.caption}`}</Text> : null}
      </Text>
      <Svg width="100%" height={BAR_HEIGHT} style={{ backgroundColor: COLORS.page }}>
        <Rect width={`${share * 100}%`} height={BAR_HEIGHT} rx={2} fill={color} />
      </Svg>
    </Tappable>
  );
}

/** Horizontal bars on one scale. Each prints its value and opens the rallies behind it. */
export function BarTable({ title, testID, columns, rows, whyEmpty, note, onOpen }: Props): ReactElement {
  const shown = whyEmpty ? rows.filter(({ bars }) => bars.some(countOf)) : rows;
  if (whyEmpty && shown.length === 0) {
    return <EmptyCard title={title} testID={testID} why={whyEmpty} />;
  }
  const most = Math.max(1, ...shown.flatMap(({ bars }) => bars.map(countOf)));
  const hasLabels = shown[0].label !== undefined;
  const labelWidth = columns.length === 1 ? 'w-[42%]' : columns.length === 2 ? 'w-[30%]' : 'w-[26%]';
  const gap = columns.length > 2 ? 'gap-1' : 'gap-3';
  return (
    <Card title={title} testID={testID} note={note}>
      <View>
        <View className={`flex-row items-end border-b border-line pb-1 ${gap}`}>
          {hasLabels && <View className={labelWidth} />}
          {columns.map(({ label, heading }, at) => (
            <View key={at} className="flex-1">
              {heading ?? (
                <Text kind="tag" tone="soft" tight>
                  {label}
                </Text>
              )}
            </View>
          ))}
        </View>
        {shown.map((row) => (
          <View key={row.key} className={`flex-row ${hasLabels ? 'items-center' : 'items-end'} ${gap}`}>
            {hasLabels && (
              <View className={labelWidth}>
                <Text kind={columns.length > 2 ? 'caption' : 'secondary'}>{row.label}</Text>
                {row.note ? (
                  <Text kind="caption" tone="muted">
                    {row.note}
                  </Text>
                ) : null}
              </View>
            )}
            {row.bars.map((bar, at) => (
              <Cell
                key={at}
                bar={bar}
                name={joined(row.label, columns[at].label, bar.caption)}
                color={columns[at].color}
                most={most}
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
