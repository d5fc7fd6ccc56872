import { type ReactElement, useCallback } from 'react';
import { Court } from '@/components/court/Court';
import { LandingMarker, TargetServiceBox } from '@/components/court/Markers';
import { projectCourt } from '@/components/court/projection';
import { Choice } from '@/components/ui/Choice';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { type Translate, useText } from '@/hooks/useText';
import { crossedNet, spotOf } from '@/services/rules/court';
import type { Call, Match, PlayState } from '@/services/rules/model';
import { nearSide } from '@/services/rules/progress';
import { otherSide } from '@/services/rules/sides';
import type { Draft, Outlook } from './draft';

interface Props {
  match: Match;
  before: PlayState;
  draft: Draft;
  outlook: Pick<Outlook, 'inPlay' | 'asServe'>;
  sideways: boolean;
  onChange: (change: Partial<Draft>) => void;
}

const LENS_SIZE = 124;
const LENS_METRES = 1.6;
const NET_CENTRE = { x: 0.5, y: 0.5 };

function verdictOf(t: Translate, call: Call): string {
  const spot = spotOf(call);
  const isOwnHalf = call.landing === 'out' && spot && !crossedNet(otherSide(call.pointTo), spot);
  return t(`verdict.${isOwnHalf ? 'ownHalf' : (call.landing ?? 'pointOnly')}`, { side: call.pointTo });
}

/** The magnified spot, what saving would do, and the two switches that change it. */
export function CallPanel({ match, before, draft, outlook, sideways, onChange }: Props): ReactElement {
  const { t } = useText();
  const { inPlay, asServe } = outlook;
  const projection = projectCourt({
    width: LENS_SIZE,
    height: LENS_SIZE,
    nearSide: nearSide(match, before),
    sideways,
    focus: { spot: draft.origin?.spot ?? NET_CENTRE, metres: LENS_METRES },
  });
  const serveDiffers = asServe && asServe.call.pointTo !== inPlay?.call.pointTo;
  const isClose = inPlay?.isClose || asServe?.isClose;
  const isNetNext = !draft.isNet || !draft.tap;
  const toggleNet = useCallback(() => onChange({ isNet: isNetNext }), [onChange, isNetNext]);
  return (
    <View className="flex-row gap-2">
      <View testID="lens" className="self-start overflow-hidden rounded-xl border border-field bg-page">
        <Court
          label={t(draft.origin ? 'rally.lens' : 'rally.net')}
          projection={projection}
          format={match.format}
          onTap={draft.origin ? (tap) => onChange({ tap, isNet: false, calledOut: false }) : undefined}
          ground={<TargetServiceBox projection={projection} format={match.format} state={before} />}
          marks={draft.tap && !draft.isNet && <LandingMarker projection={projection} spot={draft.tap.spot} />}
        />
      </View>
      <View className="flex-1 justify-between gap-1">
        <View aria-live="polite">
          <Text testID="verdict" kind="row" tone={inPlay?.call.pointTo ?? 'ink'} tight>
            {inPlay
              ? verdictOf(t, inPlay.call)
              : t(draft.tap || draft.isNet ? 'rally.needHitter' : 'edit.needSpot')}
          </Text>
          {serveDiffers && (
            <Text testID="serve-verdict" kind="caption" tone="soft" tight>
              {t('verdict.ifServe', { verdict: verdictOf(t, asServe.call) })}
            </Text>
          )}
        </View>
        <View className="flex-row gap-1.5">
          <Choice
            testID="sheet-net"
            role="switch"
            label={t('rally.net')}
            selected={draft.isNet}
            className="flex-1"
            onPress={toggleNet}
          />
          <View className="flex-1">
            {isClose && (
              <Choice
                testID="call-out"
                role="switch"
                label={t(inPlay?.isClose ? 'rally.wasOut' : 'rally.serveWasOut')}
                selected={draft.calledOut}
                className="grow"
                onPress={() => onChange({ calledOut: !draft.calledOut })}
              />
            )}
          </View>
        </View>
      </View>
    </View>
  );
}
