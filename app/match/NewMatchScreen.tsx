import { type ReactElement, useState } from 'react';
import { Card } from '@/components/layout/Card';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { DetailsFields } from '@/components/match/DetailsFields';
import { FormFooter } from '@/components/match/FormFooter';
import { carriedOver } from '@/components/match/recent';
import { ScoreField } from '@/components/match/ScoreField';
import { OpeningPicker } from '@/components/match/scoring/OpeningPicker';
import { readScore, type TypedScore } from '@/components/match/scoring/typed-score';
import { SystemFields } from '@/components/match/SystemFields';
import { Choices } from '@/components/ui/Choice';
import { Field } from '@/components/ui/Field';
import { useLibrary } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { useMatchWrite } from '@/hooks/writes';
import { newId } from '@/services/device/ids';
import { startMatch } from '@/services/matches';
import { localDay } from '@/services/rules/days';
import { FORMATS, MAX_GAMES, type Opening } from '@/services/rules/model';
import { openingAmong, preferredCap } from '@/services/rules/play';
import { resultProblem } from '@/services/rules/scores';
import { everyoneIn } from '@/services/rules/sides';
import { gamesNeeded, isWholeResult } from '@/services/rules/typed-result';
import { lineupProblem, setupProblem } from '@/services/rules/validation';
import type { ScreenProps } from '../routes';
import { useLeaveGuard } from '../useLeaveGuard';
import { useLineupChoice } from './useLineupChoice';

const NOTHING_TYPED: TypedScore[] = Array.from({ length: MAX_GAMES }, () => ({ A: '', B: '' }));

export function NewMatchScreen({ navigation }: ScreenProps<'NewMatch'>): ReactElement {
  const { t } = useText();
  const { settings, matches } = useLibrary();
  const start = useMatchWrite(startMatch);
  const [initial] = useState(() => {
    const date = localDay(new Date());
    const { title, format, bestOf } = carriedOver(matches, date);
    const { pointsPerGame } = settings;
    return {
      ids: { id: newId(), firstGameId: newId() },
      format,
      details: { title, date },
      system: { pointsPerGame, cap: preferredCap(settings, pointsPerGame), bestOf },
    };
  });
  const [details, setDetails] = useState(initial.details);
  const [system, setSystem] = useState(initial.system);
  const { lineup, chooseFormat, slots, picker } = useLineupChoice(initial.format, {});
  const [wish, setWish] = useState<Partial<Opening>>({});
  const [isResultOnly, setIsResultOnly] = useState(false);
  const [typed, setTyped] = useState(NOTHING_TYPED);
  const guard = useLeaveGuard(
    everyoneIn(lineup).length > 0 ||
      details !== initial.details ||
      system !== initial.system ||
      typed !== NOTHING_TYPED,
  );

  const opening = openingAmong(lineup, everyoneIn(lineup), wish);
  const games = typed.slice(0, gamesNeeded(system, typed.map(readScore)));
  const result = isResultOnly ? { scores: games.map(readScore), newId } : undefined;
  const setup = { ...initial.ids, ...details, ...lineup, ...system, ...opening, result };
  const problem = setupProblem(setup);
  const lacksResult = result && !isWholeResult(system, result.scores);
  const onSaved = (): void =>
    guard.leave(() => navigation.replace(result ? 'MatchDetail' : 'Scoring', { matchId: setup.id }));

  return (
    <Screen
      header={
        <TitleBar title={t('matches.new')} subtitle={details.title.trim()} onBack={navigation.goBack} />
      }
      sheet={picker}
    >
      <Page>
        <Card>
          <Choices
            label={t('setup.format')}
            options={FORMATS.map((value) => ({
              value,
              label: t(`format.${value}`),
              testID: `format-${value}`,
            }))}
            value={lineup.format}
            onChange={chooseFormat}
          />
          {slots}
        </Card>
        <Card>
          <Field label={t('setup.entry')}>
            <Choices
              label={t('setup.entry')}
              options={[
                { value: false, label: t('setup.byRally'), testID: 'by-rally' },
                { value: true, label: t('setup.resultOnly'), testID: 'result-only' },
              ]}
              value={isResultOnly}
              onChange={setIsResultOnly}
            />
          </Field>
          {isResultOnly &&
            games.map((value, at) => (
              <ScoreField
                key={at}
                testID={`result-${at + 1}`}
                label={t('match.game', { index: at + 1 })}
                problem={resultProblem(system, readScore(value))}
                value={value}
                onChange={(changed) => setTyped(typed.map((old, game) => (game === at ? changed : old)))}
              />
            ))}
          {!isResultOnly && !lineupProblem(lineup) && (
            <OpeningPicker
              lineup={lineup}
              servers={everyoneIn(lineup)}
              opening={opening}
              onChange={(change) => setWish({ ...wish, ...change })}
            />
          )}
        </Card>
        <Card>
          <SystemFields value={system} settings={settings} onChange={setSystem} />
        </Card>
        <Card>
          <DetailsFields value={details} onChange={setDetails} />
        </Card>
      </Page>
      <FormFooter
        testID="start"
        label={t(isResultOnly ? 'setup.saveResult' : 'setup.start')}
        problem={problem ? t(`problem.${problem}`) : lacksResult ? t('setup.needResult') : null}
        disabled={start.isSaving}
        onPress={() => void start.save(setup, onSaved)}
      />
      {guard.dialog}
    </Screen>
  );
}
