import { type ReactElement, useState } from 'react';
import { OpeningPicker } from '@/components/match/scoring/OpeningPicker';
import { useNameOf } from '@/components/shared/names';
import { scoreAfter, scoreLine } from '@/components/shared/wording';
import { Choices } from '@/components/ui/Choice';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import { useMatchWrite } from '@/hooks/writes';
import { correctOpening } from '@/services/games';
import type { GameRecord, MatchRecord, Opening } from '@/services/rules/model';
import { openingAmong } from '@/services/rules/play';
import { findGame, presentState, stateBefore } from '@/services/rules/progress';
import { factsOf, replayMatch } from '@/services/rules/replay';
import { LOVE_ALL } from '@/services/rules/scores';
import { asOpening, asService, firstServers, serversAfter, withServiceAfter } from '@/services/rules/service';
import { stepWith } from '@/services/rules/steps';
import { correctService } from '@/services/set-score';

interface Props {
  record: MatchRecord;
  played: GameRecord;
  /** A rally of a Set score. The dialog then opens on the service after it, and offers the game's first too. */
  rallyId?: string;
  onDismiss: () => void;
}

/** Corrects who served and received, and shows where the rotation then stands. */
export function ServiceDialog({ record, played, rallyId, onDismiss }: Props): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const openingWrite = useMatchWrite(correctOpening);
  const serviceWrite = useMatchWrite(correctService);
  const [isFromStart, setIsFromStart] = useState(false);
  const [wish, setWish] = useState<Partial<Opening>>({});
  const { match } = record;
  const ref = { matchId: match.id, gameId: played.game.id };

  const setScore = rallyId ? stepWith(played, rallyId) : undefined;
  const step = isFromStart ? undefined : setScore;
  const servers = step ? serversAfter(match, played, step) : firstServers(record, played);
  const stored = asOpening(step?.last.serviceAfter ?? stateBefore(played, step?.last.seq ?? 0));
  const opening = openingAmong(match, servers, { ...stored, ...wish });
  const change = step ? { rallies: withServiceAfter(match, played, step, asService(opening)) } : opening;
  const games = factsOf(record).map((game) => (game.id === ref.gameId ? { ...game, ...change } : game));
  const now = presentState(findGame(replayMatch(match, games), ref.gameId)!);

  const save = (): void =>
    void (step
      ? serviceWrite.save({ ...ref, rallyId: step.last.id, service: asService(opening) }, onDismiss)
      : openingWrite.save({ ...ref, ...opening }, onDismiss));
  return (
    <Dialog
      title={t('service.title')}
      locked={openingWrite.isSaving || serviceWrite.isSaving}
      action={{ label: t('common.save'), onPress: save }}
      onDismiss={onDismiss}
    >
      {setScore && (
        <Choices
          label={t('service.when')}
          options={[
            {
              value: true,
              label: t('service.at', { score: scoreLine(LOVE_ALL) }),
              testID: 'service-at-start',
            },
            {
              value: false,
              label: t('service.at', { score: scoreAfter(setScore.last) }),
              testID: 'service-at-set',
            },
          ]}
          value={isFromStart}
          onChange={(chosen) => {
            setIsFromStart(chosen);
            setWish({});
          }}
        />
      )}
      {servers.length === 1 && (
        <Text>{t(step ? 'service.onlyNext' : 'service.onlyFirst', { name: nameOf(servers[0]) })}</Text>
      )}
      <OpeningPicker
        lineup={match}
        turn={step ? 'next' : 'first'}
        servers={servers}
        opening={opening}
        onChange={(chosen) => setWish({ ...wish, ...chosen })}
      />
      {!now.winner && (
        <Text testID="service-now" kind="secondary" tone="soft" aria-live="polite">
          {t('service.now', {
            score: scoreLine(now),
            server: nameOf(now.serverId),
            receiver: nameOf(now.receiverId),
          })}
        </Text>
      )}
    </Dialog>
  );
}
