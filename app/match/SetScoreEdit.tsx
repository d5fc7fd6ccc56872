import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Card } from '@/components/layout/Card';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { useNameOf } from '@/components/shared/names';
import { scoreLine } from '@/components/shared/wording';
import { MenuItem } from '@/components/ui/MenuItem';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import { stateBefore } from '@/services/rules/progress';
import { ServiceDialog } from './scoring/ServiceDialog';
import { StepActions, type StepProps } from './StepActions';

/** A Set score has no rallies to edit one by one: it has a service after it, and it stays or goes whole. */
export function SetScoreEdit(props: StepProps): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const navigation = useNavigation();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { record, played, step } = props;
  const from = stateBefore(played, step.rallies[0].seq - 1);
  const to = stateBefore(played, step.last.seq);
  return (
    <Screen
      header={
        <TitleBar
          title={t('match.setScore')}
          subtitle={t('match.game', { index: played.game.index })}
          onBack={navigation.goBack}
        />
      }
    >
      <Page>
        <Card>
          <Text kind="title" tight whole className="text-center">
            {`${scoreLine(from)} → ${scoreLine(to)}`}
          </Text>
          <Text kind="secondary" tone="soft" className="text-center">
            {t('match.filled', { count: step.rallies.length })}
          </Text>
        </Card>
        <Card>
          {!to.winner && (
            <MenuItem
              testID="edit-service"
              icon="sports-tennis"
              label={t('service.title')}
              hint={t('service.now', {
                score: scoreLine(to),
                server: nameOf(to.serverId),
                receiver: nameOf(to.receiverId),
              })}
              onPress={() => setIsCorrecting(true)}
            />
          )}
          <StepActions {...props} onDeleted={navigation.goBack} />
        </Card>
      </Page>
      {isCorrecting && (
        <ServiceDialog
          record={record}
          played={played}
          rallyId={step.last.id}
          onDismiss={() => setIsCorrecting(false)}
        />
      )}
    </Screen>
  );
}
