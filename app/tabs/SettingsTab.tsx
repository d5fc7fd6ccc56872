import { type ReactElement, useState } from 'react';
import { Card } from '@/components/layout/Card';
import { Page, Section } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { GameLengthSelect } from '@/components/match/GameLengthSelect';
import { EraseDialog } from '@/components/shared/EraseDialog';
import { Button } from '@/components/ui/Button';
import { Select } from '@/components/ui/Select';
import { useLibrary } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { showToast } from '@/hooks/useToast';
import { useWrite } from '@/hooks/writes';
import { LANGUAGES } from '@/services/rules/model';
import { changeSettings, eraseEverything } from '@/services/settings';
import { BackupSection } from './BackupSection';
import { FaultWarnings } from './FaultWarnings';

// Each in its own language, so that it can be found from the other.
const LANGUAGE_NAMES = { en: 'English', ja: '日本語' } as const;

export function SettingsTab(): ReactElement {
  const { t, language } = useText();
  const { settings } = useLibrary();
  const change = useWrite(changeSettings);
  const erase = useWrite<void, void>(eraseEverything);
  const [isErasing, setIsErasing] = useState(false);
  const onErased = (): void => {
    setIsErasing(false);
    showToast(t('settings.erased'));
  };
  return (
    <Screen inTab header={<TitleBar title={t('tabs.settings')} />}>
      <Page>
        <FaultWarnings />
        <Card>
          <GameLengthSelect
            testID="default-points"
            label={t('settings.defaultPoints')}
            value={settings.pointsPerGame}
            onChange={(pointsPerGame) => void change.save({ pointsPerGame })}
          />
          <Select
            testID="language"
            label={t('settings.language')}
            options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
            value={language}
            onChange={(chosen) => void change.save({ language: chosen })}
          />
        </Card>
        <BackupSection />
        <Section title={t('settings.data')}>
          <Button
            testID="erase"
            look="danger"
            label={t('settings.erase')}
            onPress={() => setIsErasing(true)}
          />
        </Section>
      </Page>
      {isErasing && (
        <EraseDialog
          locked={erase.isSaving}
          onConfirm={() => void erase.save(undefined, onErased)}
          onDismiss={() => setIsErasing(false)}
        />
      )}
    </Screen>
  );
}
