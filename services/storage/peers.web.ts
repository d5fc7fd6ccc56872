import type { Peers } from './store';

export const peers: Peers = {
  exclusive: async (task) => navigator.locks.request('badminton-score-analysis', task),
  watch(listener) {
    // A page that comes back from the browser's history cache has missed the storage events.
    const onShow = (event: PageTransitionEvent): void => void (event.persisted && listener());
    window.addEventListener('storage', listener);
    window.addEventListener('pageshow', onShow);
    return () => {
      window.removeEventListener('storage', listener);
      window.removeEventListener('pageshow', onShow);
    };
  },
};
