import { AccessibilityInfo } from 'react-native';
import { createStore, useStore } from 'zustand';

export interface ToastMessage {
  text: string;
  isError: boolean;
}

const NEWS_MS = 1800;
const ERROR_MS = 5000;

const current = createStore<ToastMessage | null>(() => null);
let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(timer);
  current.setState(null);
}

export function showToast(text: string, isError = false): void {
  clearTimeout(timer);
  current.setState({ text, isError });
  timer = setTimeout(hideToast, isError ? ERROR_MS : NEWS_MS);
  AccessibilityInfo.announceForAccessibility(text);
}

export function useToast(): ToastMessage | null {
  return useStore(current);
}
