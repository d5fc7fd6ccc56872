import type { ReactElement } from 'react';
import { useNameOf } from '@/components/shared/names';
import { joined, sideNames } from '@/components/shared/wording';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import type { Profile } from '@/services/analysis/profile';
import { resultFor } from '@/services/analysis/record';
import type { MatchRecord } from '@/services/rules/model';
import { gamesInResult } from '@/services/rules/progress';
import { otherSide, scoreOf, sideOf } from '@/services/rules/sides';
import { Line, ShortList } from './ShortList';

interface Props {
  profile: Profile;
  /** The matches against the chosen opponent, newest first. */
  records: readonly MatchRecord[];
  onMatch: (matchId: string) => void;
}

/** Each meeting's result, from the player's side, with its note. */
export function HeadToHead({ profile, records, onMatch }: Props): ReactElement {
  const { t, day } = useText();
  const nameOf = useNameOf();
  const { playerId } = profile.viewer;
  return (
    <ShortList testID="head-to-head" title={t('summary.headToHead', { ...profile.record })} items={records}>
      {(record) => {
        const { match } = record;
        const side = sideOf(match, playerId);
        const result = resultFor(match, playerId);
        const scores = gamesInResult(record).map(
          ({ game }) => `${scoreOf(game, side)}–${scoreOf(game, otherSide(side))}`,
        );
        const kind = match.ending?.kind;
        const ending =
          kind && t(kind === 'walkover' && result === 'lost' ? 'record.gaveWalkover' : `endingKind.${kind}`);
        return (
          <Line
            key={match.id}
            testID={`meeting-${match.id}`}
            title={joined(scores.join(', '), ending)}
            aside={
              <Pill
                look={result ?? 'grey'}
                label={t(result ? `record.${result}` : `status.${match.status}`)}
              />
            }
            onPress={() => onMatch(match.id)}
          >
            {match.format === 'doubles' && (
              <Text kind="caption" tone="soft">
                {t('match.versus', {
                  a: sideNames(match, side, nameOf),
                  b: sideNames(match, otherSide(side), nameOf),
                })}
              </Text>
            )}
            <Text kind="caption" tone="muted">
              {joined(day(match.date), match.title)}
            </Text>
            {match.note ? <Text kind="secondary">{match.note}</Text> : null}
          </Line>
        );
      }}
    </ShortList>
  );
}
