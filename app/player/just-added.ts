import { createStore } from 'zustand';
import type { Player } from '@/services/rules/model';

/** The ids of each addition since launch or the last choice of team, newest first. Players may not be open yet. */
export const justAdded = createStore<string[][]>(() => []);

export const noteAdded = (players: readonly Player[]): void =>
  justAdded.setState((before) => [players.map(({ id }) => id), ...before], true);

export const forgetAdded = (): void => justAdded.setState([], true);
