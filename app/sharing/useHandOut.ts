import { useNameOf, usePlayerOf } from '@/components/shared/names';
import { useRepository } from '@/hooks/DataProvider';
import { useText } from '@/hooks/useText';
import { showToast } from '@/hooks/useToast';
import { handOverFiles } from '@/services/device/files';
import type { Destination } from '@/services/device/files-types';
import { print } from '@/services/device/print';
import { shareText } from '@/services/device/share';
import type { PrintPage } from '@/services/export/page';
import type { Words } from '@/services/export/phrases';
import { resultsText } from '@/services/export/result-text';
import { tableFile, tableFileName, tableLines, type TableName } from '@/services/export/tables';
import { convertMatches } from '@/services/hand-out';
import { localDay } from '@/services/rules/days';
import type { Match } from '@/services/rules/model';
import type { Progress } from '@/services/storage/repository-types';

interface CsvOrder {
  table: TableName;
  matches: readonly Match[];
  destination: Destination;
  onProgress?: Progress;
}

/** None of these rejects: a failure is shown, and cancelling says nothing. */
interface HandOut {
  print: (pageOf: (words: Words) => PrintPage) => Promise<void>;
  shareResults: (matches: readonly Match[]) => Promise<void>;
  exportCsv: (order: CsvOrder) => Promise<void>;
}

const attempt = (failure: string, work: () => Promise<void>): Promise<void> =>
  work().catch(() => showToast(failure, true));

export function useHandOut(): HandOut {
  const wording = useText();
  const repository = useRepository();
  const { t } = wording;
  const playerOf = usePlayerOf();
  const words: Words = {
    ...wording,
    nameOf: useNameOf(),
    playerOf: (id) => playerOf(id) ?? { name: t('players.unknown'), team: '' },
  };

  function reportLeftOut(count: number): void {
    if (count > 0) showToast(t('handOut.leftOut', { count }), true);
  }

  return {
    print: (pageOf) => attempt(t('handOut.printFailed'), async () => print(pageOf(words))),

    shareResults: (matches) =>
      attempt(t('handOut.shareFailed'), async () => {
        const records = await convertMatches(repository, matches, (record) => record);
        if (records.length > 0 && (await shareText(resultsText(words, records))) === 'copied')
          showToast(t('handOut.copied'));
        reportLeftOut(matches.length - records.length);
      }),

    exportCsv: ({ table, matches, destination, onProgress }) =>
      attempt(t('handOut.fileFailed'), async () => {
        const lines = await convertMatches(
          repository,
          matches,
          (record) => tableLines(words, table, record),
          onProgress,
        );
        const file = {
          name: tableFileName(words, table, matches, localDay(new Date())),
          mimeType: 'text/csv',
          text: tableFile(words, table, lines),
        };
        if (!(await handOverFiles([file], destination))) return;
        if (destination === 'folder') showToast(t('handOut.saved'));
        reportLeftOut(matches.length - lines.length);
      }),
  };
}
