import { type ReactElement, useState } from 'react';
import { Card } from '@/components/layout/Card';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { DetailsFields } from '@/components/match/DetailsFields';
import { FormFooter } from '@/components/match/FormFooter';
import { OpeningPicker } from '@/components/match/scoring/OpeningPicker';
import { SystemFields } from '@/components/match/SystemFields';
import { Choices } from '@/components/ui/Choice';
import { useLibrary } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { useMatchWrite } from '@/hooks/writes';
import { newId } from '@/services/device/ids';
import { startMatch } from '@/services/matches';
import { localDay } from '@/services/rules/days';
import { type Format, FORMATS, type Opening, type ScoringSystem } from '@/services/rules/model';
import { openingAmong, preferredCap } from '@/services/rules/play';
import { everyoneIn } from '@/services/rules/sides';
import { lineupProblem, setupProblem } from '@/services/rules/validation';
import type { ScreenProps } from '../routes';
import { useLeaveGuard } from '../useLeaveGuard';
import { useLineupChoice } from './useLineupChoice';

export function NewMatchScreen({ navigation }: ScreenProps<'NewMatch'>): ReactElement {
  const { t } = useText();
  const { settings } = useLibrary();
  const start = useMatchWrite(startMatch);
  const [ids] = useState(() => ({ id: newId(), firstGameId: newId() }));
  const [details, setDetails] = useState(() => ({ title: '', date: localDay(new Date()) }));
  const [format, setFormat] = useState<Format>('singles');
  const { lineup, slots, picker } = useLineupChoice(format, {});
  const [wish, setWish] = useState<Partial<Opening>>({});
  const [system, setSystem] = useState<ScoringSystem>({
    pointsPerGame: settings.pointsPerGame,
    cap: preferredCap(settings, settings.pointsPerGame),
    bestOf: 3,
  });
  const guard = useLeaveGuard(details.title.trim() !== '');

  const opening = openingAmong(lineup, everyoneIn(lineup), wish);
  const setup = { ...ids, ...details, ...lineup, ...system, ...opening };
  const problem = setupProblem(setup);
  const onStart = (): void =>
    void start.save(setup, () => guard.leave(() => navigation.replace('Scoring', { matchId: ids.id })));

  return (
    <Screen header={<TitleBar title={t('matches.new')} onBack={navigation.goBack} />} sheet={picker}>
      <Page>
        <Card>
          <Choices
            label={t('setup.format')}
            options={FORMATS.map((value) => ({
              value,
              label: t(`format.${value}`),
              testID: `format-${value}`,
            }))}
            value={format}
            onChange={setFormat}
          />
          {slots}
          {!lineupProblem(lineup) && (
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
        label={t('setup.start')}
        problem={problem && t(`problem.${problem}`)}
        disabled={start.isSaving}
        onPress={onStart}
      />
      {guard.dialog}
    </Screen>
  );
}
