import type { Peers } from './store';

const NAME = 'badminton-score-analysis';

let hasMetPeer = false;

// A new tab says hello and the others answer, long before anyone can tap in it.
const channel = new BroadcastChannel(NAME);
channel.onmessage = ({ data }) => {
  hasMetPeer = true;
  if (data === 'hello') channel.postMessage('here');
};
channel.postMessage('hello');

export const peers: Peers = {
  // Waiting for the lock costs a frame, so a tab that is alone takes it only for a long task.
  // Over plain HTTP there are no locks. A write still reads its values again first.
  exclusive: async (task, isLong) =>
    (hasMetPeer || isLong) && navigator.locks ? navigator.locks.request(NAME, task) : task(),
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
