import type { ReactElement } from 'react';
import { useNameOf } from '@/components/shared/names';
import { Choices } from '@/components/ui/Choice';
import { Field } from '@/components/ui/Field';
import { useText } from '@/hooks/useText';
import type { Lineup, Opening } from '@/services/rules/model';
import { otherSide, playersOn, sideOf, slotName } from '@/services/rules/sides';

interface Props {
  lineup: Lineup;
  /** Who may serve first. */
  servers: string[];
  opening: Opening;
  onChange: (change: Partial<Opening>) => void;
}

/** Asks for the first server and the first receiver, each only if there is a choice. */
export function OpeningPicker({ lineup, servers, opening, onChange }: Props): ReactElement {
  const { t } = useText();
  const nameOf = useNameOf();
  const receivers = playersOn(lineup, otherSide(sideOf(lineup, opening.firstServerId)));
  const field = (role: keyof Opening, testID: string, ids: string[]): ReactElement | false =>
    ids.length > 1 && (
      <Field label={t(`setup.${role}`)}>
        <Choices
          wraps
          label={t(`setup.${role}`)}
          options={ids.map((id) => ({
            value: id,
            label: nameOf(id),
            testID: `${testID}-${slotName(lineup, id)}`,
          }))}
          value={opening[role]}
          onChange={(id) => onChange({ [role]: id })}
        />
      </Field>
    );
  return (
    <>
      {field('firstServerId', 'first-server', servers)}
      {field('firstReceiverId', 'first-receiver', receivers)}
    </>
  );
}
