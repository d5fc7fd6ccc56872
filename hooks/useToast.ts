import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

export interface ToastMessage {
  text: string;
  isError: boolean;
}

const NEWS_MS = 1800;
const ERROR_MS = 5000;

const listeners = new Set<() => void>();
let current: ToastMessage | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

function publish(message: ToastMessage | null): void {
  clearTimeout(timer);
  current = message;
  listeners.forEach((listener) => listener());
}

export const hideToast = (): void => publish(null);

export function showToast(text: string, isError = false): void {
  publish({ text, isError });
  timer = setTimeout(hideToast, isError ? ERROR_MS : NEWS_MS);
  AccessibilityInfo.announceForAccessibility(text);
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useToast = (): ToastMessage | null => useSyncExternalStore(subscribe, () => current);
