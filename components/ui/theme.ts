import { setBackgroundColorAsync } from 'expo-system-ui';
import { useLayoutEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { createStore, useStore } from 'zustand';
import { HEAT, type Palette, PALETTES, type Scheme } from '@/constants/palette';
import type { Side, ThemeChoice } from '@/services/rules/model';

export interface Colors extends Palette {
  scheme: Scheme;
  heat: (typeof HEAT)[Scheme];
  side: Record<Side, Record<'solid' | 'ink' | 'tint', string>>;
}

export const SIDE_CLASSES = {
  A: { solid: 'bg-side-a', tint: 'bg-side-a-tint', border: 'border-side-a' },
  B: { solid: 'bg-side-b', tint: 'bg-side-b-tint', border: 'border-side-b' },
} as const;

function colorsOf(scheme: Scheme): Colors {
  const palette = PALETTES[scheme];
  const sideOf = (side: Side): Colors['side'][Side] => ({
    solid: palette[`side${side}`],
    ink: palette[`side${side}Ink`],
    tint: palette[`side${side}Tint`],
  });
  return { ...palette, scheme, heat: HEAT[scheme], side: { A: sideOf('A'), B: sideOf('B') } };
}

const SETS = { light: colorsOf('light'), dark: colorsOf('dark') };

const current = createStore(() => SETS.light);

/** The theme's colours, for SVG and styles. Views use the classes of the same names. */
export const useColors = (): Colors => useStore(current);

function paintDocument({ scheme, surface }: Colors): void {
  document.documentElement.dataset.scheme = scheme;
  document.documentElement.style.colorScheme = scheme;
  document
    .querySelectorAll('meta[name=theme-color]')
    .forEach((meta) => meta.setAttribute('content', surface));
}

/** Keeps classes, drawings, the root's background and the system's own controls in the chosen theme. */
export function useTheme(choice: ThemeChoice): void {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colors = SETS[choice === 'system' ? system : choice];
  useLayoutEffect(() => {
    if (Platform.OS === 'web') paintDocument(colors);
    else Appearance.setColorScheme(choice === 'system' ? 'auto' : choice);
    current.setState(colors, true);
    void setBackgroundColorAsync(colors.page);
  }, [choice, colors]);
}
