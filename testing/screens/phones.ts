import type { Tour } from './tour';

/** What a browser never shows, or shows too briefly to check. */
export const phones: Tour[] = [
  { only: ['ios'], stops: { 'date-wheel': ['new-match', 'date'], wheel: ['dialog-cancel', 'game-length'] } },
  { only: ['android'], stops: { destination: ['tab-settings', 'save-backup'] } },
  { only: ['ios', 'android'], stops: { progress: ['tab-settings', { file: null, via: 'restore-backup' }] } },
];

/** The files whose dialog is drawn only on the other phone. */
export const NEVER_DRAWN_ON = {
  ios: 'app/sharing/useDestination.tsx',
  android: 'components/ui/WheelDialog.tsx',
};
