import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { OpeningPicker } from '@/components/match/scoring/OpeningPicker';
import { SidePlayers } from '@/components/match/scoring/SidePlayers';
import { explainScore, readScore } from '@/components/match/scoring/typed-score';
import { useNameOf } from '@/components/shared/names';
import { SideBadge } from '@/components/shared/SideBadge';
import { scoreLine, sideNames } from '@/components/shared/wording';
import { Dialog } from '@/components/ui/Dialog';
import { Input } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { showToast } from '@/hooks/useToast';
import { useMatchWrite } from '@/hooks/writes';
import { newId } from '@/services/device/ids';
import { likelyService } from '@/services/rules/fill';
import { type GameRecord, type Match, type Opening, SIDES } from '@/services/rules/model';
import { openingAmong, winnerAt } from '@/services/rules/play';
import { presentState } from '@/services/rules/progress';
import { scoreProblem } from '@/services/rules/scores';
import { asOpening, asService, serversAt } from '@/services/rules/service';
import { bySide, scoreOf } from '@/services/rules/sides';
import { setScore } from '@/services/set-score';

interface Props {
  match: Match;
  played: GameRecord;
  onDismiss: () => void;
}

export function SetScoreDialog({ match, played, onDismiss }: Props): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const { width, height } = useWindowDimensions();
  const { save, isSaving } = useMatchWrite(setScore);
  const from = presentState(played);
  const [rallyId] = useState(() => newId());
  const [typed, setTyped] = useState(() => bySide((side) => String(scoreOf(from, side))));
  const [wish, setWish] = useState<Partial<Opening>>({});

  const score = readScore(typed);
  const problem = scoreProblem(match, from, score);
  const isChanged = problem?.code !== 'same';
  const winner = problem ? null : winnerAt(match, score);
  const servers = serversAt(match, from, score);
  const opening = problem
    ? null
    : openingAmong(match, servers, { ...asOpening(likelyService(match, from, score)), ...wish });

  function confirm(): void {
    if (!opening) return;
    void save(
      { matchId: match.id, gameId: played.game.id, rallyId, score, service: asService(opening) },
      () => {
        onDismiss();
        if (!winner) showToast(t('setScore.done', { score: scoreLine(score) }));
      },
    );
  }

  const asksService = opening && !winner;
  // On a phone on its side, the scores share a row, and the service takes the hint's place.
  const isWide = width > height;
  return (
    <Dialog
      title={t('setScore.title')}
      locked={isSaving}
      insists={isChanged}
      action={{ label: t('common.save'), disabled: !opening, onPress: confirm }}
      onDismiss={onDismiss}
    >
      <View className="gap-2">
        <View className={isWide ? 'flex-row gap-4' : 'gap-2'}>
          {SIDES.map((side) => (
            <View key={side} className={`flex-row items-center gap-2 ${isWide ? 'flex-1' : ''}`}>
              <SideBadge side={side} />
              <View className="flex-1">
                <SidePlayers lineup={match} side={side} />
              </View>
              <View className="w-[72px]">
                <Input
                  kind="number"
                  testID={`set-score-${side}`}
                  label={t('setScore.points', { names: sideNames(match, side, nameOf) })}
                  initialText={typed[side]}
                  onChangeText={(text) => setTyped((both) => ({ ...both, [side]: text }))}
                />
              </View>
            </View>
          ))}
        </View>
        <Text
          testID="set-score-note"
          aria-live="polite"
          className={isWide && asksService ? 'hidden' : ''}
          kind="secondary"
          tone={problem && isChanged ? 'danger' : 'soft'}
        >
          {problem && isChanged
            ? explainScore(t, problem)
            : winner
              ? t('setScore.endsGame', { side: winner })
              : t('setScore.hint')}
        </Text>
      </View>
      {asksService && (
        <OpeningPicker
          lineup={match}
          turn="next"
          servers={servers}
          opening={opening}
          onChange={(chosen) => setWish({ ...wish, ...chosen })}
        />
      )}
    </Dialog>
  );
}
