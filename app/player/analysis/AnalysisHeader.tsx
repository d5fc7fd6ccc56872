import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { TitleBar } from '@/components/layout/TitleBar';
import { useNameOf, usePlayerOf } from '@/components/shared/names';
import { joined } from '@/components/shared/wording';
import { Choices } from '@/components/ui/Choice';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';

const VIEWS = ['summary', 'points', 'zones'] as const;
export type AnalysisView = (typeof VIEWS)[number];

interface Props {
  playerId: string;
  view: AnalysisView;
  onView: (view: AnalysisView) => void;
  children?: ReactNode;
}

/** The views stay in reach while the page scrolls. A wide screen has them beside the name, to save height. */
export function AnalysisHeader({ playerId, view, onView, children }: Props): ReactElement {
  const { t } = useText();
  const navigation = useNavigation();
  const nameOf = useNameOf();
  const player = usePlayerOf()(playerId);
  const { width, height } = useWindowDimensions();
  const views = (
    <Choices
      label={t('views.label')}
      options={VIEWS.map((value) => ({ value, label: t(`views.${value}`), testID: `view-${value}` }))}
      value={view}
      onChange={onView}
    />
  );
  return (
    <>
      <TitleBar
        title={player?.name ?? nameOf(playerId)}
        subtitle={joined(player?.team, player?.hand && t(`handed.${player.hand}`))}
        onBack={navigation.goBack}
      >
        {width > height && <View className="w-[45%]">{views}</View>}
        {children}
      </TitleBar>
      {width <= height && <View className="px-4 pb-2">{views}</View>}
    </>
  );
}
