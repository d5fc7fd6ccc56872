import { type ReactElement, useState } from 'react';
import type { RallyView } from '@/services/analysis/views';

export interface RallyList {
  list: { title: string; rallies: readonly RallyView[]; header?: ReactElement } | null;
  open: (title: string, rallies: readonly RallyView[], header?: ReactElement) => void;
  close: () => void;
}

/** The rallies behind a tapped figure. The list closes if `source`, which it was taken from, changes. */
export function useRallyList(source: object): RallyList {
  const [opened, setOpened] = useState<{ source: object; list: RallyList['list'] } | null>(null);
  return {
    list: opened?.source === source ? opened.list : null,
    open: (title, rallies, header) => setOpened({ source, list: { title, rallies, header } }),
    close: () => setOpened(null),
  };
}
