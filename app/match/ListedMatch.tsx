import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MatchRow } from '@/components/match/MatchRow';
import type { TappableProps } from '@/components/ui/Tappable';
import { useRecord } from '@/hooks/reads';
import type { Match } from '@/services/rules/model';
import { Refusal } from '@/services/rules/refusal';
import type { Navigation } from '../routes';

interface Props extends Partial<TappableProps> {
  match: Match;
  showsDate?: boolean;
}

/** A row that reads its own scores. It opens Scoring while the match is in progress, and else Match Detail. */
export function ListedMatch({ match: listed, ...props }: Props): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { data, error } = useRecord(listed.id);
  const fault =
    error instanceof Refusal && (error.code === 'damaged' || error.code === 'newerData')
      ? error.code
      : undefined;
  const record = fault ? undefined : data;
  const match = record?.match ?? listed;
  const screen = match.status === 'in_progress' && !fault && !match.isGuessed ? 'Scoring' : 'MatchDetail';
  return (
    <MatchRow
      match={match}
      record={record}
      fault={fault}
      onPress={() => navigation.navigate(screen, { matchId: match.id })}
      {...props}
    />
  );
}
