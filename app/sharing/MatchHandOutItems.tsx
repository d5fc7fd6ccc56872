import type { ReactElement } from 'react';
import { MenuItem } from '@/components/ui/MenuItem';
import { useText } from '@/hooks/useText';
import { sheetPage } from '@/services/export/sheet-page';
import { TABLE_NAMES } from '@/services/export/tables';
import type { MatchRecord } from '@/services/rules/model';
import { useDestination } from './useDestination';
import { useHandOut } from './useHandOut';

interface Props {
  record: MatchRecord;
  /** Closes the menu that holds the items. */
  onChosen: () => void;
}

export function MatchHandOutItems({ record, onChosen }: Props): ReactElement {
  const { t } = useText();
  const { print, shareResults, exportCsv } = useHandOut();
  const { ask, dialog } = useDestination();
  const matches = [record.match];
  return (
    <>
      <MenuItem
        testID="share-result"
        icon="share"
        label={t('handOut.shareResult')}
        onPress={() => {
          onChosen();
          void shareResults(matches);
        }}
      />
      <MenuItem
        testID="print-sheet"
        icon="print"
        label={t('handOut.print')}
        hint={t('scoreSheet.title')}
        onPress={() => {
          onChosen();
          void print((words) => sheetPage(words, record));
        }}
      />
      {TABLE_NAMES.map((table) => (
        <MenuItem
          key={table}
          testID={`export-own-${table}`}
          icon="table-view"
          label={t(`csv.one.${table}`)}
          onPress={() =>
            ask((destination) => {
              onChosen();
              void exportCsv({ table, matches, destination });
            })
          }
        />
      ))}
      {dialog}
    </>
  );
}
