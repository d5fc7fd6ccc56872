import { type ReactElement, useState } from 'react';
import { useNameOf } from '@/components/shared/names';
import { SideBadge } from '@/components/shared/SideBadge';
import { sideNames } from '@/components/shared/wording';
import { Choice, Choices } from '@/components/ui/Choice';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import { useMatchWrite } from '@/hooks/writes';
import { endMatch } from '@/services/endings';
import { type EndingKind, type MatchRecord, type Side, SIDES } from '@/services/rules/model';
import { endingKinds } from '@/services/rules/progress';
import { otherSide } from '@/services/rules/sides';

/** No side is preselected: a guess here would give the match to the wrong players. */
export function EndingDialog({
  record,
  onDismiss,
}: {
  record: MatchRecord;
  onDismiss: () => void;
}): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const { save, isSaving } = useMatchWrite(endMatch);
  const kinds = endingKinds(record);
  const [kind, setKind] = useState<EndingKind>(kinds.includes('walkover') ? 'walkover' : 'retired');
  const [side, setSide] = useState<Side>();
  const { match } = record;
  return (
    <Dialog
      wide
      title={t('earlyEnd.title')}
      locked={isSaving}
      action={{
        label: t('earlyEnd.confirm'),
        disabled: !side,
        onPress: () => void (side && save({ matchId: match.id, ending: { kind, side } }, onDismiss)),
      }}
      onDismiss={onDismiss}
    >
      <Choices
        label={t('earlyEnd.why')}
        options={kinds.map((value) => ({
          value,
          label: t(`endingKind.${value}`),
          testID: `ending-${value}`,
        }))}
        value={kind}
        onChange={setKind}
      />
      <View role="radiogroup" aria-label={t(`earlyEnd.who.${kind}`)}>
        <Field label={t(`earlyEnd.who.${kind}`)}>
          {SIDES.map((each) => (
            <Choice
              key={each}
              testID={`ending-side-${each}`}
              label={sideNames(match, each, nameOf)}
              leading={<SideBadge side={each} />}
              selected={each === side}
              onPress={() => setSide(each)}
            />
          ))}
        </Field>
      </View>
      <Text testID="ending-result" aria-live="polite" kind="secondary" tone="soft">
        {side ? t('earlyEnd.goesTo', { side: otherSide(side) }) : t('earlyEnd.hint')}
      </Text>
    </Dialog>
  );
}
