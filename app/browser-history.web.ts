import type { InitialState, NavigationContainerRef } from '@react-navigation/native';
import { layers } from '@/components/ui/layers';
import type { Routes } from './routes';

// React Navigation's linking knows no sheets, and after a reload cannot take back a Back that a form refuses.
interface Entry {
  /** How many of the app's entries lie before this one. */
  depth: number;
  screens: InitialState;
}

const currentEntry = (): Entry | null => history.state;

export const stateBeforeReload = (): InitialState | undefined => currentEntry()?.screens;

/** How many times Back stays in the app. */
function depthOf({ routes }: InitialState): number {
  const screens = routes.length - 1 + (routes[0].state?.index ? 1 : 0);
  return screens || Math.min(1, layers.getState().closers.length);
}

/** Keeps an entry for each screen, so that a browser's Back acts as a phone's. Returns the way to stop. */
export function followInBrowser(navigation: NavigationContainerRef<Routes>): () => void {
  let depth = currentEntry()?.depth ?? 0;
  let isMoving = false;

  function moveTo(wanted: number): void {
    isMoving = true;
    history.go(wanted - depth);
  }

  /** `furthest` is the last entry that is still there. Chrome's Back skips entries made with no tap. */
  function follow(furthest = depth): void {
    const screens = navigation.getRootState();
    if (isMoving || !screens) return;
    const wanted = depthOf(screens);
    if (wanted > depth && furthest > depth) return moveTo(Math.min(wanted, furthest));
    const url = wanted ? `#${navigation.getCurrentRoute()?.name}` : location.pathname + location.search;
    while (depth < wanted) history.pushState({ depth: ++depth, screens } satisfies Entry, '', url);
    history.replaceState({ depth, screens } satisfies Entry, '', url);
    if (depth > wanted) moveTo(wanted);
  }

  function onMoved(): void {
    const before = depth;
    // An entry with no state was added by editing the address.
    depth = currentEntry()?.depth ?? before + 1;
    if (!isMoving && depth < before) {
      const close = layers.getState().closers.at(-1);
      if (close) close();
      else if (navigation.canGoBack()) navigation.goBack();
    }
    // Only once it is drawn is it known whether the screen went, or asked first.
    isMoving = true;
    setTimeout(() => {
      isMoving = false;
      follow(before);
    });
  }

  follow();
  addEventListener('popstate', onMoved);
  const stops = [
    navigation.addListener('state', () => follow()),
    // Deeper in, a sheet borrows its screen's entry, so a rally costs no history.
    layers.subscribe(() => navigation.canGoBack() || follow()),
    () => removeEventListener('popstate', onMoved),
  ];
  return () => stops.forEach((stop) => stop());
}
