import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { NoteDialog } from '@/app/match/NoteDialog';
import type { Navigation } from '@/app/routes';
import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { joined } from '@/components/shared/wording';
import { MenuItem } from '@/components/ui/MenuItem';
import { Sheet } from '@/components/ui/Sheet';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { showToast } from '@/hooks/useToast';
import { useMatchSave, useMatchWrite, useSettingsSave } from '@/hooks/writes';
import { abandonMatch, setEndsSwapped } from '@/services/matches';
import { acceptsRallies, endingKinds } from '@/services/rules/progress';
import { EndingDialog } from './EndingDialog';
import { useLiveGame } from './live-game';
import { ServiceDialog } from './ServiceDialog';
import { SetScoreDialog } from './SetScoreDialog';
import { useScoringLayout } from './useScoringLayout';

const RULE = <View className="my-1 h-px bg-line" />;

/** The menu, or the dialog that one of its rows has put in its place. */
export function ScoringMenu({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useText();
  const navigation = useNavigation<Navigation>();
  const { record, played } = useLiveGame();
  const { sideways, canStand } = useScoringLayout();
  const saveSettings = useSettingsSave();
  const swap = useMatchSave(setEndsSwapped);
  const abandon = useMatchWrite(abandonMatch);
  const [dialog, setDialog] = useState<'score' | 'service' | 'note' | 'ending' | 'abandon' | null>(null);
  const { match } = record;
  const ref = { matchId: match.id, gameId: played.game.id };

  if (dialog === 'score') return <SetScoreDialog match={match} played={played} onDismiss={onDismiss} />;
  if (dialog === 'note') return <NoteDialog match={match} onDismiss={onDismiss} />;
  if (dialog === 'ending') return <EndingDialog record={record} onDismiss={onDismiss} />;
  if (dialog === 'service') {
    // The rotation on screen comes from the last Set score, if there was one.
    const rallyId = played.rallies.findLast(({ filled }) => filled)?.id;
    return <ServiceDialog record={record} played={played} rallyId={rallyId} onDismiss={onDismiss} />;
  }

  const leavingFor = (go: () => void) => (): void => {
    onDismiss();
    go();
  };
  const swapEnds = (): void =>
    void swap(
      { id: match.id, endsSwapped: !match.endsSwapped },
      leavingFor(() => showToast(t('scoring.swapped'))),
    );
  return (
    <Sheet kind="menu" title={t('common.menu')} onDismiss={onDismiss}>
      {acceptsRallies(record, played) && (
        <MenuItem
          testID="menu-set-score"
          icon="scoreboard"
          label={t('setScore.title')}
          onPress={() => setDialog('score')}
        />
      )}
      <MenuItem
        testID="menu-service"
        icon="sync-alt"
        label={t('service.title')}
        onPress={() => setDialog('service')}
      />
      <MenuItem testID="menu-swap" icon="swap-vert" label={t('scoring.swapEnds')} onPress={swapEnds} />
      {canStand && (
        <MenuItem
          testID="menu-side-view"
          icon="screen-rotation"
          label={t(sideways ? 'scoring.endView' : 'scoring.sideView')}
          onPress={() => void saveSettings({ sideView: !sideways }, onDismiss)}
        />
      )}
      {RULE}
      <MenuItem
        testID="menu-points"
        icon="format-list-numbered"
        label={t('scoring.pointList')}
        onPress={leavingFor(() => navigation.navigate('MatchDetail', ref))}
      />
      <MenuItem
        testID="menu-graph"
        icon="show-chart"
        label={t('graph.title')}
        onPress={leavingFor(() => navigation.navigate('MatchGraph', ref))}
      />
      <MenuItem testID="menu-note" icon="notes" label={t('note.title')} onPress={() => setDialog('note')} />
      <MenuItem
        testID="menu-edit-match"
        icon="edit"
        label={t('matches.edit')}
        onPress={leavingFor(() => navigation.navigate('MatchEdit', { matchId: match.id }))}
      />
      {match.status === 'in_progress' && (
        <>
          {RULE}
          <MenuItem
            testID="menu-ending"
            icon="flag"
            label={t('earlyEnd.title')}
            hint={joined(...endingKinds(record).map((kind) => t(`endingKind.${kind}`)))}
            onPress={() => setDialog('ending')}
          />
          <MenuItem
            danger
            testID="menu-abandon"
            icon="block"
            label={t('scoring.abandon')}
            onPress={() => setDialog('abandon')}
          />
        </>
      )}
      {dialog === 'abandon' && (
        <ConfirmDialog
          title={t('scoring.abandonTitle')}
          message={t('scoring.abandonMessage')}
          confirmLabel={t('scoring.abandon')}
          locked={abandon.isSaving}
          onConfirm={() => void abandon.save(match.id, onDismiss)}
          onDismiss={() => setDialog(null)}
        />
      )}
    </Sheet>
  );
}
