export type RefusalCode =
  | 'nameMissing'
  | 'nameTooLong'
  | 'teamTooLong'
  | 'playerExists'
  | 'playerInUse'
  | 'playedTogether'
  | 'titleTooLong'
  | 'badDate'
  | 'badYear'
  | 'needSingles'
  | 'needDoubles'
  | 'playerTwice'
  | 'badCap'
  | 'badOpening'
  | 'badScore'
  | 'lateWalkover'
  | 'noteTooLong'
  | 'notServer'
  | 'unknownPlayer'
  | 'gone'
  | 'changedElsewhere'
  | 'dataChanged'
  | 'damaged'
  | 'newerData';

interface RefusalDetail {
  value?: string;
  count?: number;
  /** What is unreadable. */
  subject?: 'players' | 'matches' | 'settings' | 'match';
}

/** Input or stored data that the app will not act on. Nothing has been changed. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly detail: RefusalDetail = {},
  ) {
    super(code);
  }
}

export function refuseIf(code: RefusalCode | null, detail?: RefusalDetail): void {
  if (code) throw new Refusal(code, detail);
}
