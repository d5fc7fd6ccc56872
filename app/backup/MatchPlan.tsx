import type { ReactElement } from 'react';
import { useNameOf } from '@/components/shared/names';
import { joined, versus } from '@/components/shared/wording';
import { Choices } from '@/components/ui/Choice';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { differencesOf } from '@/services/backup/copies';
import type { MatchAction, MatchStep } from '@/services/backup/plan';
import type { MatchFacts } from '@/services/rules/model';
import { linesOf, resultOf, scoresOf, valueAt } from './copy-wording';
import { Entry, Group } from './Group';

function MatchEntry({ step: { action, own, filed } }: { step: MatchStep }): ReactElement {
  const { t, day } = useText();
  const nameOf = useNameOf();
  const copy = action === 'leave' || action === 'ask' ? own : filed;
  const before = action === 'update' ? `${scoresOf(own)} → ` : '';
  return (
    <Entry
      text={versus(t, copy.match, nameOf)}
      result={action === 'ask' ? undefined : before + resultOf(t, copy, nameOf)}
      detail={joined(day(copy.match.date), copy.match.title)}
    />
  );
}

interface QuestionProps {
  own: MatchFacts;
  filed: MatchFacts;
  takesFile: boolean;
  onChange: (takesFile: boolean) => void;
}

function CopyQuestion({ own, filed, takesFile, onChange }: QuestionProps): ReactElement {
  const wording = useText();
  const { t } = wording;
  const nameOf = useNameOf();
  const differences = differencesOf(own, filed);
  const options = [
    {
      value: false,
      label: t('restore.device'),
      testID: `keep-device-${own.match.id}`,
      copy: own,
      other: filed,
    },
    { value: true, label: t('restore.file'), testID: `keep-file-${own.match.id}`, copy: filed, other: own },
  ];
  return (
    <View className="gap-2 pb-1">
      <MatchEntry step={{ action: 'ask', own, filed }} />
      {options.map(({ label, copy, other }) => (
        <View key={label} className="border-l-2 border-line pl-2">
          <Text kind="tag" tone="soft">
            {label}
          </Text>
          <Text kind="secondary">
            {linesOf(
              resultOf(t, copy, nameOf),
              ...differences.map((each) => valueAt(each, copy, other, wording, nameOf)),
            )}
          </Text>
        </View>
      ))}
      <Choices label={versus(t, own.match, nameOf)} options={options} value={takesFile} onChange={onChange} />
    </View>
  );
}

interface QuestionsProps {
  steps: readonly MatchStep[];
  fromFile: readonly string[];
  onChange: (fromFile: string[]) => void;
}

export function MatchQuestions({ steps, fromFile, onChange }: QuestionsProps): ReactElement {
  const { t } = useText();
  const asked = steps.flatMap(({ action, own, filed }) =>
    action === 'ask' ? { id: own.match.id, own, filed } : [],
  );
  return (
    <Group testID="plan-ask" title={t('restore.ask', { count: asked.length })} items={asked} atFirst={20}>
      {({ id, ...copies }) => (
        <CopyQuestion
          key={id}
          {...copies}
          takesFile={fromFile.includes(id)}
          onChange={(takesFile) =>
            onChange(takesFile ? [...fromFile, id] : fromFile.filter((each) => each !== id))
          }
        />
      )}
    </Group>
  );
}

export function MatchGroup({
  steps,
  action,
}: {
  steps: readonly MatchStep[];
  action: Exclude<MatchAction, 'ask'>;
}): ReactElement {
  const { t } = useText();
  const items = steps.filter((step) => step.action === action);
  return (
    <Group
      testID={`plan-${action}`}
      title={t(`restore.${action}`, { matches: t('count.matches', { count: items.length }) })}
      items={items}
      atFirst={action === 'leave' ? 1 : undefined}
    >
      {(step) => <MatchEntry key={step.filed.match.id} step={step} />}
    </Group>
  );
}
