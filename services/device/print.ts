import { printAsync } from 'expo-print';
import { PAGE_MARGIN_PT, type PrintPage } from '../export/page';
import { unlessCancelled } from './cancelled';

// iOS takes the paper from these, in points, and not from the page's style. Its default is US Letter.
const A4 = { portrait: { width: 595, height: 842 }, landscape: { width: 842, height: 595 } };
const margins = { top: PAGE_MARGIN_PT, right: PAGE_MARGIN_PT, bottom: PAGE_MARGIN_PT, left: PAGE_MARGIN_PT };

export async function print({ html, orientation }: PrintPage): Promise<void> {
  await unlessCancelled(
    printAsync({ html, orientation, margins, ...A4[orientation] }),
    'ERR_PRINT_INCOMPLETE',
  );
}
