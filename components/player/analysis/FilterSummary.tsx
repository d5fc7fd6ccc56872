import type { ReactElement } from 'react';
import { useNameOf } from '@/components/shared/names';
import { joined, matchTitle, periodText } from '@/components/shared/wording';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import type { MatchFilter } from '@/services/analysis/filter';
import type { PlayerAnalysis } from '@/services/analysis/player';
import type { Match } from '@/services/rules/model';

interface Props {
  analysis: PlayerAnalysis;
  filter: MatchFilter;
  /** The one match of the filter, if it names one. */
  match?: Match;
}

/** What the figures rest on. */
export function FilterSummary({ analysis, filter, match }: Props): ReactElement {
  const wording = useText();
  const nameOf = useNameOf();
  const { t } = wording;
  const { from, to, opponentId } = filter;
  return (
    <Text testID="basis" aria-live="polite" kind="secondary" tone="soft">
      {joined(
        t('count.matches', { count: analysis.records.length }),
        t('count.rallies', { count: analysis.rallyCount }),
        (from ?? to) && periodText(wording, filter),
        opponentId && t('filter.against', { name: nameOf(opponentId) }),
        match && matchTitle(t, match, nameOf),
      )}
    </Text>
  );
}
