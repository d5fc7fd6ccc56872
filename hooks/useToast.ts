import { useLayoutEffect } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { createStore, useStore } from 'zustand';

interface ToastMessage {
  text: string;
  isError: boolean;
}

const NEWS_MS = 1800;
const ERROR_MS = 5000;

const current = createStore(() => ({ message: null as ToastMessage | null, isInline: false }));
let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(timer);
  current.setState({ message: null });
}

export function showToast(text: string, isError = false): void {
  clearTimeout(timer);
  current.setState({ message: { text, isError } });
  timer = setTimeout(hideToast, isError ? ERROR_MS : NEWS_MS);
  // The keyboard would hide it.
  if (isError && Keyboard.isVisible()) Keyboard.dismiss();
  AccessibilityInfo.announceForAccessibility(text);
}

/** The toast, unless the screen shows it in a place of its own. */
export const useToast = (): ToastMessage | null =>
  useStore(current, ({ message, isInline }) => (isInline ? null : message));

/** For a screen that has no row to spare for toasts. It shows them in a place of its own, and they go with it. */
export function useInlineToasts(isActive: boolean): void {
  useLayoutEffect(() => {
    if (!isActive) return;
    current.setState({ isInline: true });
    return () => current.setState({ isInline: false, message: null });
  }, [isActive]);
}

export const useInlineToast = ({ errorsOnly = false } = {}): ToastMessage | null =>
  useStore(current, ({ message, isInline }) =>
    isInline && (message?.isError || !errorsOnly) ? message : null,
  );
