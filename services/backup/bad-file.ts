import type { RefusalCode } from '../rules/refusal';

/** A fault of the file itself, or a rule that something in it breaks. */
export type FileFault =
  | RefusalCode
  | 'fileTooLarge'
  | 'fileNotText'
  | 'fileCutShort'
  | 'fileDamaged'
  | 'notBackup'
  | 'newerBackup'
  | 'badValue'
  | 'missingValue'
  | 'repeatedId'
  | 'unknownParent'
  | 'badGames'
  | 'repeatedSeq'
  | 'missingRally'
  | 'wrongScore'
  | 'wrongResult'
  | 'badCall';

interface FaultDetail {
  /** Where in the file the cause lies, such as `rallies[12].shotType`. */
  place?: string;
  /** What a user knows the match or player by: title, date and names, or name and team. */
  about?: string[];
  value?: string;
  count?: number;
  /** The number of the game. */
  game?: number;
}

/** A backup that is refused whole. Nothing has been changed. */
export class BadFile extends Error {
  constructor(
    readonly code: FileFault,
    readonly detail: FaultDetail = {},
  ) {
    super(detail.place ? `${code} at ${detail.place}` : code);
  }
}
