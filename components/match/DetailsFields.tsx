import type { ReactElement } from 'react';
import { DateInput } from '@/components/ui/DateInput';
import { Field, TextField } from '@/components/ui/Field';
import { useText } from '@/hooks/useText';
import type { Match } from '@/services/rules/model';
import { dateProblem, titleProblem } from '@/services/rules/validation';

type TitleAndDate = Pick<Match, 'title' | 'date'>;

export function DetailsFields({
  value,
  onChange,
}: {
  value: TitleAndDate;
  onChange: (value: TitleAndDate) => void;
}): ReactElement {
  const { t } = useText();
  const badDate = dateProblem(value.date);
  return (
    <>
      <TextField
        testID="title"
        label={t('setup.title')}
        initialText={value.title}
        error={titleProblem(value.title) && t('problem.titleTooLong')}
        onChangeText={(title) => onChange({ ...value, title })}
      />
      <Field label={t('setup.date')} error={badDate && t(`problem.${badDate}`)}>
        <DateInput
          testID="date"
          label={t('setup.date')}
          value={value.date}
          onChange={(date) => onChange({ ...value, date })}
        />
      </Field>
    </>
  );
}
