import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { NameOf } from '@/components/shared/wording';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import { type Draft, outlookOf } from '@/services/rules/draft';
import type { Match, PlayState, ShotType } from '@/services/rules/model';
import { CallPanel } from './CallPanel';
import { HitterPicker } from './HitterPicker';
import { ShotPicker } from './ShotPicker';

interface Props {
  open: boolean;
  match: Match;
  before: PlayState;
  nameOf: NameOf;
  draft: Draft;
  onChange: (change: Partial<Draft>) => void;
  onShot: (shot: ShotType | null) => void;
  onDismiss: () => void;
}

const ROOMY_HEIGHT = 700;

export function RallySheet({
  open,
  match,
  before,
  nameOf,
  draft,
  onChange,
  onShot,
  onDismiss,
}: Props): ReactElement {
  const { t } = useText();
  const { width, height } = useWindowDimensions();
  const sideways = width > height;
  const outlook = outlookOf(match, before, draft);
  return (
    <Sheet kind="bare" open={open} title={t('rally.sheet')} onDismiss={onDismiss}>
      <View className={`gap-3 ${sideways ? 'flex-row' : ''}`}>
        <View className={`justify-end gap-2 ${sideways ? 'flex-1' : ''}`}>
          <CallPanel
            match={match}
            before={before}
            draft={draft}
            outlook={outlook}
            sideways={sideways}
            onChange={onChange}
          />
          <View className="gap-1">
            <Text kind="caption" tone="soft" tight>
              {t('rally.whoHit')}
            </Text>
            <HitterPicker
              lineup={match}
              nameOf={nameOf}
              value={outlook.hitterId}
              onChange={(chosenHitter) => onChange({ chosenHitter })}
            />
          </View>
        </View>
        <View className={`${sideways ? 'flex-1' : ''} ${height > ROOMY_HEIGHT ? 'min-h-[232px]' : ''}`}>
          <ShotPicker hasHitter={outlook.hitterId !== null} canServe={outlook.canServe} onPick={onShot}>
            <Button
              tight
              testID="sheet-cancel"
              look="link"
              label={t('common.cancel')}
              className="flex-1"
              onPress={onDismiss}
            />
          </ShotPicker>
        </View>
      </View>
    </Sheet>
  );
}
