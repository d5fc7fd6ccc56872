import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { Navigation } from '@/app/routes';
import { CardRow } from '@/components/layout/Card';
import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { useText } from '@/hooks/useText';
import { showToast } from '@/hooks/useToast';
import { useMatchSave, useMatchWrite } from '@/hooks/writes';
import { abandonMatch, setEndsSwapped } from '@/services/matches';
import type { Match } from '@/services/rules/model';

interface Props {
  match: Match;
  gameId: string;
  onDismiss: () => void;
}

export function ScoringMenu({ match, gameId, onDismiss }: Props): ReactElement {
  const { t } = useText();
  const navigation = useNavigation<Navigation>();
  const swap = useMatchSave(setEndsSwapped);
  const abandon = useMatchWrite(abandonMatch);
  const [isAbandoning, setIsAbandoning] = useState(false);

  const open = (screen: 'MatchDetail' | 'MatchGraph'): void => {
    onDismiss();
    navigation.navigate(screen, { matchId: match.id, gameId });
  };
  const swapEnds = (): void =>
    void swap({ id: match.id, endsSwapped: !match.endsSwapped }, () => {
      onDismiss();
      showToast(t('scoring.swapped'));
    });
  const item = (testID: string, icon: IconName, title: string, onPress: () => void): ReactElement => (
    <CardRow testID={testID} leading={<Icon name={icon} />} title={title} onPress={onPress} />
  );
  return (
    <Sheet title={t('scoring.menu')} onDismiss={onDismiss}>
      {item('menu-points', 'format-list-numbered', t('scoring.pointList'), () => open('MatchDetail'))}
      {item('menu-graph', 'show-chart', t('graph.title'), () => open('MatchGraph'))}
      {item('menu-swap', 'swap-vert', t('scoring.swapEnds'), swapEnds)}
      {item('menu-abandon', 'block', t('scoring.abandon'), () => setIsAbandoning(true))}
      {isAbandoning && (
        <ConfirmDialog
          title={t('scoring.abandonTitle')}
          message={t('scoring.abandonMessage')}
          confirmLabel={t('scoring.abandon')}
          locked={abandon.isSaving}
          onConfirm={() => void abandon.save(match.id, onDismiss)}
          onDismiss={() => setIsAbandoning(false)}
        />
      )}
    </Sheet>
  );
}
