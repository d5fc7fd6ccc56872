import type { ReactElement } from 'react';
import { useNameOf } from '@/components/shared/names';
import { joined } from '@/components/shared/wording';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { type Translate, useText } from '@/hooks/useText';
import type { MemberLine } from '@/services/analysis/team';
import { findingWords } from './analysis/wording';

const CELL = 'w-[54px] text-center';

const headings = (t: Translate): string[] => [t('teams.record'), t('points.winners'), t('points.errors')];

export function TeamHeadings(): ReactElement {
  const { t } = useText();
  return (
    <View aria-hidden className="flex-row border-x border-transparent pb-1 pl-3 pr-1.5">
      <Text kind="tag" tone="soft" tight whole className="flex-1">
        {t('teams.player')}
      </Text>
      {headings(t).map((heading) => (
        <Text key={heading} kind="tag" tone="soft" tight whole className={CELL}>
          {heading}
        </Text>
      ))}
    </View>
  );
}

export function MemberRow({ line, onPress }: { line: MemberLine; onPress: () => void }): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const { playerId, record, matchCount, recordedRallies, first } = line;
  const cells = [matchCount ? `${record.won}–${record.lost}` : null, line.winners, line.errors];
  const words = first && findingWords(t, first.finding, first.hands);
  const basis = matchCount
    ? joined(
        t('count.matches', { count: matchCount }),
        t('teams.recorded', { count: recordedRallies }),
        !first && t('teams.noFinding'),
      )
    : t('teams.noMatches');
  const spoken = headings(t).map((heading, at) => cells[at] !== null && `${heading} ${cells[at]}`);
  return (
    <Tappable
      testID={`member-${playerId}`}
      aria-label={joined(nameOf(playerId), ...spoken, basis, words?.mark, words?.sentence)}
      className="gap-0.5 rounded-xl border border-line bg-surface py-2.5 pl-3 pr-1.5"
      onPress={onPress}
    >
      <View className="flex-row items-center">
        <Text kind="label" whole numberOfLines={2} className="flex-1">
          {nameOf(playerId)}
        </Text>
        {cells.map((cell, at) => (
          <Text
            key={at}
            testID="member-figure"
            kind="label"
            tone={cell === null ? 'muted' : 'ink'}
            tight
            whole
            className={CELL}
          >
            {cell ?? '–'}
          </Text>
        ))}
      </View>
      <Text kind="caption" tone="muted">
        {basis}
      </Text>
      {first && words && (
        <View testID={`member-finding-${first.finding.id}`} className="pt-1">
          <Text kind="tag" tone={first.finding.isStrength ? 'won' : 'lost'}>
            {joined(words.mark, words.scope)}
          </Text>
          <Text kind="secondary">{words.sentence}</Text>
        </View>
      )}
    </Tappable>
  );
}
