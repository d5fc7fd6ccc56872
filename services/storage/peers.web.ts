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

// The lock can reach the next tab before the values written under it do.
const SPREAD_MS = 150;

function inTurn<T>(task: () => Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const turn = (): Promise<void> =>
      task()
        .then(resolve, reject)
        .then(() => new Promise((release) => setTimeout(release, SPREAD_MS)));
    navigator.locks.request(NAME, turn).catch(reject);
  });
}

export const peers: Peers = {
  // Waiting for the lock costs a frame, so a tab that is alone takes it only for a long task.
  // Over plain HTTP there are no locks. A write still reads its values again first.
  exclusive: async (task, isLong) => ((hasMetPeer || isLong) && navigator.locks ? inTurn(task) : task()),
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
