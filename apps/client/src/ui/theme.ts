import { Appearance, useWindowDimensions } from 'react-native';
import { create } from 'zustand';

const light = {
  background: '#F6F5F1',
  surface: '#FFFFFF',
  sunken: '#ECEBE5',
  divider: '#E2E1DA',
  border: '#7D8982',
  text: '#15201B',
  muted: '#56635C',
  brand: '#0F5C40',
  warning: '#8A5200',
  danger: '#B3261E',
  /** Text on a brand, warning or danger ground. */
  onFill: '#FFFFFF',
  brandSoft: '#E0EEE6',
  warningSoft: '#FBEFD9',
  dangerSoft: '#FBE7E5',
  mutedSoft: '#ECEBE5',
};

const dark: Colors = {
  background: '#0E1412',
  surface: '#18211D',
  sunken: '#222D28',
  divider: '#29352F',
  border: '#6F7E76',
  text: '#EDF2EF',
  muted: '#A3B1A9',
  brand: '#63D2A2',
  warning: '#F0B558',
  danger: '#FF8F85',
  onFill: '#0E1412',
  brandSoft: '#17352A',
  warningSoft: '#382B14',
  dangerSoft: '#3B1F1C',
  mutedSoft: '#222D28',
};

export type Colors = typeof light;
export type Tone = 'brand' | 'warning' | 'danger' | 'muted';

/** The same in both themes. The accent goes only on deep green. */
export const fixed = {
  green: '#0F5C40',
  accent: '#D7F25C',
  onGreen: '#FFFFFF',
  paper: '#FFFFFF',
  ink: '#000000',
  scrim: 'rgba(8, 14, 11, 0.55)',
} as const;

export type Space = 0 | 4 | 8 | 12 | 16 | 24 | 32;
export const radius = { control: 8, card: 16, round: 999 } as const;
export const TOUCH = 48;
export const OVERLAY_SHADOW = '0 8px 32px rgba(0, 0, 0, 0.25)';

const [regular, medium, bold] = ['Figtree_400Regular', 'Figtree_600SemiBold', 'Figtree_700Bold'];

export const typeScale = {
  display: { fontFamily: bold, fontSize: 40, lineHeight: 46, letterSpacing: -0.8 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  strong: { fontFamily: medium, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: regular, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: medium, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 17 },
} as const;

// Chromium sends no event for a change that was read before it was announced, so only the event is ever read.
const useScheme = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener((preferences) => useScheme.setState(preferences));

export function useColors(): Colors {
  return useScheme().colorScheme === 'dark' ? dark : light;
}

/** From this width a sidebar replaces the tabs. */
export function useIsDesktop(): boolean {
  return useWindowDimensions().width >= 1000;
}
