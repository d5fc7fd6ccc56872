import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { BADGES_LENGTH, BetweenEnds } from '@/components/court/BetweenEnds';
import { Court } from '@/components/court/Court';
import { LandingMarker, TargetServiceBox } from '@/components/court/Markers';
import { courtAspect, projectCourt } from '@/components/court/projection';
import { Card } from '@/components/layout/Card';
import { useCardWidth } from '@/components/layout/Page';
import { CallPanel } from '@/components/match/scoring/CallPanel';
import {
  BLANK_DRAFT,
  type Draft,
  draftFrom,
  outlookOf,
  type RallyInput,
} from '@/components/match/scoring/draft';
import { HitterPicker } from '@/components/match/scoring/HitterPicker';
import { ShotPicker } from '@/components/match/scoring/ShotPicker';
import { Choices } from '@/components/ui/Choice';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { isAtNet } from '@/services/rules/court';
import type { Judgement } from '@/services/rules/judge';
import { type Call, type Match, type PlayState, SIDES } from '@/services/rules/model';
import { nearSide } from '@/services/rules/progress';

interface Props {
  match: Match;
  before: PlayState;
  stored?: Call;
  /** Lays the court on its side in portrait too, as Scoring does. */
  sideView: boolean;
  value: RallyInput;
  judgement: Judgement | null;
  onChange: (value: RallyInput) => void;
}

/** Every part of a rally, with the court as it was drawn at the time. */
export function RallyForm({
  match,
  before,
  stored,
  sideView,
  value,
  judgement,
  onChange,
}: Props): ReactElement {
  const { t } = useText();
  const window = useWindowDimensions();
  const sideways = sideView || window.width > window.height;
  const width = useCardWidth() - (sideways ? BADGES_LENGTH : 0);
  const { draft, shot, pointOnly } = value;
  const projection = projectCourt({
    width,
    height: sideways ? Math.min(window.height * 0.6, width / courtAspect()) : window.height * 0.42,
    nearSide: nearSide(match, before),
    sideways,
  });
  const outlook = outlookOf(match, before, draft, stored);
  const changeDraft = (change: Partial<Draft>): void =>
    onChange({ shot, pointOnly: null, draft: { ...draft, ...change } });
  return (
    <>
      <Card>
        <BetweenEnds projection={projection}>
          <Court
            testID="edit-court"
            label={t('scoring.court')}
            projection={projection}
            format={match.format}
            onTap={(tap) =>
              changeDraft({ ...draftFrom(tap), chosenHitter: isAtNet(tap.spot) ? null : draft.chosenHitter })
            }
            ground={
              shot === 'serve' && (
                <TargetServiceBox projection={projection} format={match.format} state={before} />
              )
            }
            marks={
              draft.tap &&
              !draft.isNet &&
              !pointOnly && <LandingMarker projection={projection} spot={draft.tap.spot} />
            }
          />
        </BetweenEnds>
        <CallPanel
          match={match}
          before={before}
          draft={pointOnly ? BLANK_DRAFT : draft}
          outlook={{ inPlay: judgement, asServe: null }}
          sideways={sideways}
          onChange={changeDraft}
        />
      </Card>
      <Card title={t('rally.whoHit')}>
        <HitterPicker
          lineup={match}
          calls={pointOnly ? null : outlook.calls}
          value={pointOnly ? null : outlook.hitterId}
          onChange={(chosenHitter) => changeDraft({ chosenHitter })}
        />
      </Card>
      <Card title={t('edit.shot')}>
        <View>
          <ShotPicker
            hasHitter={!pointOnly}
            canServe={!pointOnly && outlook.canServe}
            value={pointOnly ? undefined : shot}
            onPick={(picked) => onChange({ ...value, shot: picked })}
          />
        </View>
      </Card>
      <Card title={t('rally.pointOnly')}>
        <Choices
          label={t('rally.pointOnly')}
          options={SIDES.map((side) => ({ value: side, label: `${side} +1`, testID: `edit-point-${side}` }))}
          value={pointOnly ?? undefined}
          onChange={(side) => onChange({ ...value, pointOnly: side })}
        />
      </Card>
    </>
  );
}
