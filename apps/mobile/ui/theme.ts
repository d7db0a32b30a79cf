import type { MemberColour } from '@family-chores/core';
import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions, type TextStyle, type ViewStyle } from 'react-native';

/** A background, and a colour that can be read on it and on the page. */
export interface Tint {
  tint: string;
  ink: string;
}

export type Tone = 'good' | 'waiting' | 'progress' | 'bad' | 'neutral';

const tint = (background: string, ink: string): Tint => ({ tint: background, ink });

const light = {
  page: '#FAF7F1',
  card: '#FFFFFF',
  /** The raised part of a segmented control. */
  raised: '#FFFFFF',
  well: '#F1ECE1',
  line: '#ECE5D8',
  /** The outline of a field or an empty tick, which must stand out by 3 to 1. */
  edge: '#8F887B',
  text: '#22201C',
  quiet: '#6B655B',
  primary: '#17694A',
  onPrimary: '#FFFFFF',
  hero: tint('#17694A', '#FFFFFF'),
  toast: { ...tint('#22201C', '#FFFFFF'), action: '#8FE0BA' },
  scrim: '#22201C80',
  shadow: '#22201C30',
  qr: tint('#FFFFFF', '#000000'),
  tones: {
    good: tint('#DFF2E6', '#17694A'),
    waiting: tint('#FCEFCF', '#7A5200'),
    progress: tint('#DCEEFB', '#17608F'),
    bad: tint('#FBE3DF', '#A32E1E'),
    neutral: tint('#F1ECE1', '#5C564D'),
  } satisfies Record<Tone, Tint>,
  members: {
    violet: tint('#E9E2FB', '#5B3FB5'),
    blue: tint('#DCEEFB', '#17608F'),
    orange: tint('#FDE7D6', '#97450F'),
    green: tint('#DFF2E6', '#17694A'),
    pink: tint('#FBE1EA', '#A12859'),
    teal: tint('#D7F1F0', '#0E6563'),
    yellow: tint('#FCF0C4', '#735A00'),
    slate: tint('#E3E7EE', '#45536B'),
  } satisfies Record<MemberColour, Tint>,
};

export type Theme = typeof light;

const dark: Theme = {
  page: '#171613',
  card: '#23211D',
  raised: '#454038',
  well: '#302D27',
  line: '#36322B',
  edge: '#857E71',
  text: '#F4F0E8',
  quiet: '#B3AC9F',
  primary: '#6FD3A4',
  onPrimary: '#0B2A1D',
  hero: tint('#1B5A41', '#FFFFFF'),
  toast: { ...tint('#F4F0E8', '#22201C'), action: '#17694A' },
  scrim: '#000000A0',
  shadow: '#00000060',
  qr: light.qr,
  tones: {
    good: tint('#1B3A2C', '#86DDB3'),
    waiting: tint('#40320F', '#F3CD74'),
    progress: tint('#17344A', '#92CBF2'),
    bad: tint('#49221C', '#F8A99C'),
    neutral: tint('#302D27', '#C9C2B5'),
  },
  members: {
    violet: tint('#332A55', '#C3B2FA'),
    blue: tint('#17344A', '#92CBF2'),
    orange: tint('#472A15', '#F7B583'),
    green: tint('#1B3A2C', '#86DDB3'),
    pink: tint('#48222F', '#F7A6C4'),
    teal: tint('#153A39', '#7FDAD6'),
    yellow: tint('#3D3410', '#EBD272'),
    slate: tint('#2B323E', '#B7C3D8'),
  },
};

export const THEMES = { light, dark };
export const RADIUS = { card: 20, control: 14 };
export const TOUCH = 44;
export const GUTTER = 16;
export const COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

export const SchemeContext = createContext<keyof typeof THEMES>('light');

export function useTheme(): Theme {
  return THEMES[use(SchemeContext)];
}

/** Styles for both schemes, made once, and a hook that gives those in use. */
export function themedStyles<Styles extends Record<string, ViewStyle | TextStyle>>(
  make: (theme: Theme) => Styles,
): () => Styles {
  const sheets = { light: StyleSheet.create(make(light)), dark: StyleSheet.create(make(dark)) };
  return function useStyles() {
    return sheets[use(SchemeContext)];
  };
}

/** From here up, the tabs are a side rail and a list sits beside its detail. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= 840;
}
