import type { ReactElement } from 'react';
import { joined } from '@/components/shared/wording';
import { Choices } from '@/components/ui/Choice';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { Namesake, PlayerPlan, SamePerson } from '@/services/backup/joins';
import type { Player } from '@/services/rules/model';
import { Entry, Group } from './Group';

const withTeam = ({ name, team }: Player): string => joined(name, team);

interface QuestionsProps {
  namesakes: readonly Namesake[];
  samePerson: SamePerson;
  onChange: (samePerson: SamePerson) => void;
}

export function PlayerQuestions({ namesakes, samePerson, onChange }: QuestionsProps): ReactElement {
  const { t } = useText();
  const teamOf = ({ team }: Player): string => joined(team) || t('restore.noTeam');
  return (
    <Group testID="plan-namesakes" title={t('restore.namesakes')} items={namesakes} atFirst={20}>
      {({ own, filed }) => (
        <View key={filed.id + own.id} className="gap-1 pb-1">
          <Text kind="label">{own.name}</Text>
          <Text kind="secondary" tone="soft">
            {t('restore.teams', { own: teamOf(own), filed: teamOf(filed) })}
          </Text>
          <Choices
            label={withTeam(own)}
            options={[
              { value: false, label: t('restore.differentPeople'), testID: `different-people-${filed.id}` },
              { value: true, label: t('restore.samePerson'), testID: `same-person-${filed.id}` },
            ]}
            value={samePerson.get(filed.id) === own.id}
            onChange={(isSame) => {
              const wasSame = samePerson.get(filed.id) === own.id;
              if (isSame !== wasSame) onChange(new Map(samePerson).set(filed.id, isSame ? own.id : null));
            }}
          />
        </View>
      )}
    </Group>
  );
}

export function PlayerGroups({ plan }: { plan: PlayerPlan }): ReactElement {
  const { t } = useText();
  const titleOf = (kind: 'added' | 'named' | 'joined' | 'skipped'): string =>
    t(`restore.${kind}`, { players: t('count.players', { count: plan[kind].length }) });
  return (
    <>
      {(['added', 'named'] as const).map((kind) => (
        <Group key={kind} testID={`plan-players-${kind}`} title={titleOf(kind)} items={plan[kind]}>
          {(player) => <Entry key={player.id} text={withTeam(player)} />}
        </Group>
      ))}
      <Group testID="plan-players-joined" title={titleOf('joined')} items={plan.joined}>
        {({ gone, kept }) => (
          <Entry key={gone.id} text={[...new Set([withTeam(gone), withTeam(kept)])].join(' → ')} />
        )}
      </Group>
      <Group testID="plan-players-skipped" title={titleOf('skipped')} items={plan.skipped}>
        {({ gone, kept }) => (
          <Entry
            key={gone.id + kept.id}
            text={withTeam(gone)}
            detail={t('restore.playedWith', { name: withTeam(kept) })}
          />
        )}
      </Group>
    </>
  );
}
