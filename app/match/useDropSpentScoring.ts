import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { MatchRecord } from '@/services/rules/model';
import type { Navigation } from '../routes';

/**
 * A correction can end the match while Scoring lies underneath. Back would then land there, and be sent
 * straight to Match Detail again, so Scoring is taken out of the stack.
 */
export function useDropSpentScoring({ match }: MatchRecord): void {
  const navigation = useNavigation<Navigation>();
  const isSpent = useIsFocused() && match.status !== 'in_progress';
  useEffect(() => {
    const state = navigation.getState();
    const beneath = state.routes.at(-2);
    if (!isSpent || beneath?.name !== 'Scoring') return;
    const routes = state.routes.filter((route) => route !== beneath);
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  }, [isSpent, navigation]);
}
