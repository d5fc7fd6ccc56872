import type { ReactElement } from 'react';
import { useNameOf } from '@/components/shared/names';
import { Notice } from '@/components/shared/Notice';
import { sideNames } from '@/components/shared/wording';
import { useText } from '@/hooks/useText';
import type { Match } from '@/services/rules/model';
import { otherSide } from '@/services/rules/sides';

/** Says how a match ended, where its rallies do not. */
export function EndingNotice({ match }: { match: Match }): ReactElement | null {
  const { t } = useText();
  const nameOf = useNameOf();
  const { ending } = match;
  if (!ending && match.status !== 'abandoned') return null;
  const text = ending
    ? t(`graph.ended.${ending.kind}`, {
        loser: sideNames(match, ending.side, nameOf),
        winner: sideNames(match, otherSide(ending.side), nameOf),
      })
    : t('graph.ended.abandoned');
  return <Notice testID="graph-ending" icon="flag" text={text} />;
}
