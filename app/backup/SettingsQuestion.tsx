import type { ReactElement } from 'react';
import { Choices } from '@/components/ui/Choice';
import { View } from '@/components/ui/View';
import { type Translate, useText } from '@/hooks/useText';
import type { FiledSettings } from '@/services/backup/schema';
import { GAME_LENGTHS, type Settings } from '@/services/rules/model';
import { preferredCap } from '@/services/rules/play';
import { Entry, Group } from './Group';

interface Props {
  own: Settings;
  differing: Partial<FiledSettings>;
  takesFile: boolean;
  onChange: (takesFile: boolean) => void;
}

const valuesOf = (t: Translate, settings: Settings): Record<keyof FiledSettings, string> => ({
  pointsPerGame: String(settings.pointsPerGame),
  language: t(`restore.value.${settings.language ?? 'system'}`),
  caps: GAME_LENGTHS.map((length) => preferredCap(settings, length)).join(' / '),
  theme: t(`restore.value.${settings.theme}`),
  sideView: t(`restore.value.${settings.sideView ? 'on' : 'off'}`),
});

export function SettingsQuestion({ own, differing, takesFile, onChange }: Props): ReactElement | null {
  const { t } = useText();
  const names = Object.keys(differing) as (keyof FiledSettings)[];
  if (names.length === 0) return null;
  const [before, after] = [valuesOf(t, own), valuesOf(t, { ...own, ...differing })];
  return (
    <View className="gap-2">
      <Group testID="plan-settings" title={t('restore.settings')} items={names} atFirst={names.length}>
        {(name) => (
          <Entry key={name} text={`${t(`restore.setting.${name}`)}: ${before[name]} → ${after[name]}`} />
        )}
      </Group>
      <Choices
        label={t('restore.settings')}
        options={[
          { value: false, label: t('restore.keepSettings'), testID: 'keep-settings' },
          { value: true, label: t('restore.takeSettings'), testID: 'take-settings' },
        ]}
        value={takesFile}
        onChange={onChange}
      />
    </View>
  );
}
