import { useEffect, useEffectEvent } from 'react';
import { createStore } from 'zustand';

/** The ways to close the open sheets and dialogs, the front one last. A browser's Back uses them. */
export const layers = createStore<{ closers: (() => void)[] }>(() => ({ closers: [] }));

export function useLayer(isInFront: boolean, onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!isInFront) return;
    const close = (): void => dismiss();
    layers.setState(({ closers }) => ({ closers: [...closers, close] }));
    return () => layers.setState(({ closers }) => ({ closers: closers.filter((other) => other !== close) }));
  }, [isInFront]);
}
