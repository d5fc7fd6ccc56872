import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { OpenFigure } from '@/components/charts/FigureSheet';
import { useCardWidth } from '@/components/layout/Page';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { Summary } from '@/services/analysis/summary';
import { OUTCOMES } from '@/services/analysis/views';
import { FindingRow } from './FindingRow';
import { Line } from './ShortList';
import { commonestWords, whyNoFindings } from './wording';

interface Props {
  summary: Summary;
  onOpen: OpenFigure;
}

// What three findings need in a card this wide: their headings, and their sentences.
const ROOM = { width: 332, headings: 88, sentences: 144 };

/** Plain counts stand in, so that a coach has something to start from. */
function NoFindings({ summary: { profile, commonest }, onOpen }: Props): ReactElement {
  const { t } = useText();
  return (
    <View testID="no-findings" className="grow">
      <View className="grow justify-center gap-0.5 py-3">
        <Text kind="row">{t('finding.none')}</Text>
        <Text kind="secondary" tone="soft">
          {whyNoFindings(t, profile)}
        </Text>
      </View>
      {OUTCOMES.map((outcome) => {
        const leading = commonest[outcome];
        if (!leading) return null;
        const { title, evidence } = commonestWords(t, outcome, leading);
        return (
          <Line
            key={outcome}
            testID={`commonest-${outcome}`}
            title={title}
            aside={<Icon name="chevron-right" size={20} tone="muted" />}
            onPress={() => onOpen({ title, figure: leading.figure })}
          >
            <Text kind="secondary" tone="soft" className="pb-1">
              {evidence}
            </Text>
          </Line>
        );
      })}
    </View>
  );
}

/** The card is as tall for none as for three, so that their coming moves nothing. */
export function Findings({ summary, onOpen }: Props): ReactElement {
  const { t } = useText();
  const { findings, profile } = summary;
  const width = useCardWidth();
  const { fontScale } = useWindowDimensions();
  // Larger text needs more lines, and taller ones.
  const room = ROOM.headings + ROOM.sentences * fontScale ** 2 * Math.max(2 / 3, ROOM.width / width);
  const canFind = profile.recordedGames > 0;
  return (
    <View
      testID="findings"
      className="justify-center rounded-xl border border-line bg-surface px-3"
      style={{ minHeight: canFind ? room : 0 }}
    >
      {canFind && !profile.others ? (
        <Text kind="secondary" tone="soft" className="text-center">
          {t('finding.looking')}
        </Text>
      ) : findings.length === 0 ? (
        <NoFindings summary={summary} onOpen={onOpen} />
      ) : (
        findings.map((finding) => (
          <FindingRow key={finding.id} summary={summary} finding={finding} onOpen={onOpen} />
        ))
      )}
    </View>
  );
}
