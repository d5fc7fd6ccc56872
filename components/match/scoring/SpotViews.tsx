import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { Court } from '@/components/court/Court';
import { metresToLine } from '@/components/court/lines';
import { LandingMarker, TargetServiceBox } from '@/components/court/Markers';
import { courtAspect, projectCourt } from '@/components/court/projection';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { NET_CENTRE } from '@/services/rules/court';
import type { Match, PlayState } from '@/services/rules/model';
import { nearSide } from '@/services/rules/progress';
import type { Draft } from './draft';

interface Props {
  match: Match;
  before: PlayState;
  draft: Draft;
  sideways: boolean;
  hidesCourt?: boolean;
  onChange: (change: Partial<Draft>) => void;
}

const ROOMY_WIDTH = 375;
const LENS_METRES = 1.6;
const PAST_THE_LINE_METRES = 0.3;

/** The spot twice, both turned as the tapped court is: on the whole court, and magnified with its nearest line. */
export function SpotViews({ match, before, draft, sideways, hidesCourt, onChange }: Props): ReactElement {
  const { t } = useText();
  const window = useWindowDimensions();
  const isRoomy = Math.min(window.width, window.height) >= ROOMY_WIDTH;
  const height = isRoomy ? 112 : 92;
  const length = sideways ? height - 18 : height;
  const near = nearSide(match, before);
  const whole = useMemo(
    () =>
      projectCourt({ width: sideways ? length : length / courtAspect(), height, nearSide: near, sideways }),
    [length, height, near, sideways],
  );
  const centre = draft.origin?.spot ?? NET_CENTRE;
  const metres = Math.max(LENS_METRES, 2 * (metresToLine(centre) + PAST_THE_LINE_METRES));
  const lens = projectCourt({
    width: length,
    height,
    nearSide: near,
    sideways,
    focus: { spot: centre, metres },
  });
  const spot = draft.isNet ? undefined : draft.tap?.spot;
  return (
    <>
      {hidesCourt && (
        <Court
          testID="locator"
          projection={whole}
          format={match.format}
          marks={spot && <LandingMarker testID="locator-spot" projection={whole} spot={spot} radius={3.5} />}
        />
      )}
      <View testID="lens" className="self-start overflow-hidden rounded-xl border border-field bg-page">
        <Court
          label={t(draft.origin ? 'rally.lens' : 'rally.net')}
          projection={lens}
          format={match.format}
          onTap={draft.origin ? (tap) => onChange({ tap, isNet: false, calledOut: false }) : undefined}
          ground={<TargetServiceBox projection={lens} format={match.format} state={before} />}
          marks={spot && <LandingMarker projection={lens} spot={spot} />}
        />
      </View>
    </>
  );
}
