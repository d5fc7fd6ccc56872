import { type ReactElement, useState } from 'react';
import { CsvSection } from '@/app/sharing/CsvSection';
import { Card } from '@/components/layout/Card';
import { Page, Section } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { GameLengthSelect } from '@/components/match/GameLengthSelect';
import { EraseDialog } from '@/components/shared/EraseDialog';
import { Choices } from '@/components/ui/Choice';
import { MenuItem } from '@/components/ui/MenuItem';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { useLibrary } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { showToast } from '@/hooks/useToast';
import { useSettingsSave, useWrite } from '@/hooks/writes';
import { LANGUAGES, THEMES } from '@/services/rules/model';
import { eraseEverything } from '@/services/settings';
import { BackupSection } from './BackupSection';
import { FaultWarnings } from './FaultWarnings';

// Each in its own language, so that it can be found from the other.
const LANGUAGE_NAMES = { en: 'English', ja: '日本語' } as const;

export function SettingsTab(): ReactElement {
  const { t, language } = useText();
  const { settings } = useLibrary();
  const change = useSettingsSave();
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
            onChange={(pointsPerGame) => void change({ pointsPerGame })}
          />
          <Select
            testID="language"
            label={t('settings.language')}
            options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
            value={language}
            onChange={(chosen) => void change({ language: chosen })}
          />
          <Text className="mt-2">{t('settings.theme')}</Text>
          <Choices
            label={t('settings.theme')}
            options={THEMES.map((value) => ({
              value,
              label: t(`settings.themes.${value}`),
              testID: `theme-${value}`,
            }))}
            value={settings.theme}
            onChange={(theme) => void change({ theme })}
          />
        </Card>
        <BackupSection />
        <CsvSection />
        <Section title={t('settings.data')}>
          <Card>
            <MenuItem
              danger
              testID="erase"
              icon="delete-outline"
              label={t('settings.erase')}
              onPress={() => setIsErasing(true)}
            />
          </Card>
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
