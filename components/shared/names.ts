import { createContext, use } from 'react';
import type { Player } from '@/services/rules/model';
import type { NameOf } from './wording';

export type PlayerOf = (playerId: string) => Player | undefined;

export const Names = createContext<{ nameOf: NameOf; playerOf: PlayerOf }>({
  nameOf: String,
  playerOf: () => undefined,
});

/** A name as it stands in a sentence or on a button: with the team where two players share it. */
export const useNameOf = (): NameOf => use(Names).nameOf;

/** For the bare name, the team and the hand. */
export const usePlayerOf = (): PlayerOf => use(Names).playerOf;
