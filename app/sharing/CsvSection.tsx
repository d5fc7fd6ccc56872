import { type ReactElement, useState } from 'react';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Page';
import { ProgressDialog } from '@/components/shared/ProgressDialog';
import { MenuItem } from '@/components/ui/MenuItem';
import { pacedProgress } from '@/hooks/progress';
import { useLibrary } from '@/hooks/reads';
import { useText } from '@/hooks/useText';
import { TABLE_NAMES, type TableName } from '@/services/export/tables';
import { useDestination } from './useDestination';
import { useHandOut } from './useHandOut';

export function CsvSection(): ReactElement {
  const { t } = useText();
  const { matches } = useLibrary();
  const { exportCsv } = useHandOut();
  const { ask, dialog } = useDestination();
  const [shareDone, setShareDone] = useState<number | null>(null);
  const isEmpty = matches.length === 0;

  const exportAll = (table: TableName): void =>
    ask(async (destination) => {
      await exportCsv({ table, matches, destination, onProgress: pacedProgress(setShareDone) });
      setShareDone(null);
    });
  return (
    <Section title={t('csv.title')}>
      <Card note={t(isEmpty ? 'csv.empty' : 'csv.hint')}>
        {TABLE_NAMES.map((table) => (
          <MenuItem
            key={table}
            testID={`export-${table}`}
            icon="table-view"
            label={t(`csv.all.${table}`)}
            disabled={isEmpty}
            onPress={() => exportAll(table)}
          />
        ))}
      </Card>
      {dialog}
      {shareDone !== null && <ProgressDialog title={t('csv.writing')} shareDone={shareDone} />}
    </Section>
  );
}
