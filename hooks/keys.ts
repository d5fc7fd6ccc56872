export const LIBRARY_KEY = ['library'];
export const HISTORY_KEY = ['history'];
export const DIGEST_KEY = ['digest'];
export const recordKey = (matchId: string): string[] => ['record', matchId];
export const digestKey = (matchId: string): string[] => [...DIGEST_KEY, matchId];
