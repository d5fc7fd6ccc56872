import { StyleSheet } from 'react-native';

// In a browser `box-none` works only from a style sheet, not from an inline style.
export const TOUCH = StyleSheet.create({
  childrenOnly: { pointerEvents: 'box-none' },
  none: { pointerEvents: 'none' },
});
