import { type ReactElement, useCallback } from 'react';
import { Choice } from '@/components/ui/Choice';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { type Translate, useText } from '@/hooks/useText';
import { isNetted } from '@/services/rules/judge';
import type { Call, Match, PlayState } from '@/services/rules/model';
import type { Draft, Outlook } from './draft';
import { SpotViews } from './SpotViews';

interface Props {
  match: Match;
  before: PlayState;
  draft: Draft;
  outlook: Pick<Outlook, 'inPlay' | 'asServe'>;
  /** How the tapped court lies. */
  sideways: boolean;
  /** The sheet hides the tapped court, and so shows the spot on a small one. */
  hidesCourt?: boolean;
  /** Why the last save failed. It takes the verdict's place. */
  failure?: string;
  onChange: (change: Partial<Draft>) => void;
}

function verdictOf(t: Translate, call: Call): string {
  const kind = call.landing === 'out' && isNetted(call) ? 'ownHalf' : (call.landing ?? 'pointOnly');
  return t(`verdict.${kind}`, { side: call.pointTo });
}

/** What saving would do, where the spot is, and the two switches that change the call. */
export function CallPanel({
  match,
  before,
  draft,
  outlook,
  sideways,
  hidesCourt,
  failure,
  onChange,
}: Props): ReactElement {
  const { t } = useText();
  const { inPlay, asServe } = outlook;
  const serveDiffers = asServe && asServe.call.pointTo !== inPlay?.call.pointTo;
  const isClose = inPlay?.isClose || asServe?.isClose;
  const isNetNext = !draft.isNet || !draft.tap;
  const toggleNet = useCallback(() => onChange({ isNet: isNetNext }), [onChange, isNetNext]);
  return (
    <View className="gap-0.5">
      {/* Its height is fixed, so that no button moves between two taps. */}
      <View
        aria-live="polite"
        className={`min-h-[38px] justify-center rounded-lg ${failure ? 'bg-danger px-3' : ''}`}
      >
        {failure ? (
          <Text testID="toast" kind="label" tone="onSolid" tight>
            {failure}
          </Text>
        ) : (
          <Text testID="verdict" kind="row" tone={inPlay?.call.pointTo ?? 'ink'} tight>
            {inPlay
              ? verdictOf(t, inPlay.call)
              : t(draft.tap || draft.isNet ? 'rally.whoHit' : 'edit.needSpot')}
          </Text>
        )}
        {serveDiffers && !failure && (
          <Text testID="serve-verdict" kind="caption" tone="soft" tight>
            {t('verdict.ifServe', { verdict: verdictOf(t, asServe.call) })}
          </Text>
        )}
      </View>
      <View className="flex-row gap-1.5">
        <SpotViews
          match={match}
          before={before}
          draft={draft}
          sideways={sideways}
          hidesCourt={hidesCourt}
          onChange={onChange}
        />
        <View className="flex-1 gap-1.5">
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
