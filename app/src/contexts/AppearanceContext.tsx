import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES, type Palette, type Scheme } from '../constants/palette';

export const THEME_CHOICES = ['dark', 'light', 'system'] as const;
type ThemeChoice = (typeof THEME_CHOICES)[number];

const STORAGE_KEY = 'ms-monitoring.theme';

interface Appearance {
  colors: Palette;
  scheme: Scheme;
  choice: ThemeChoice;
  choose: (choice: ThemeChoice) => Promise<void>;
}

const AppearanceContext = createContext<Appearance>({
  colors: PALETTES.dark,
  scheme: 'dark',
  choice: 'dark',
  choose: () => Promise.reject(new Error('AppearanceProvider is missing')),
});

export function AppearanceProvider({ children }: { children: ReactNode }) {
  const [choice, setChoice] = useState<ThemeChoice>();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';

  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY).then(
      (stored) => setChoice(THEME_CHOICES.find((known) => known === stored) ?? 'dark'),
      () => setChoice('dark'),
    );
  }, []);

  const appearance = useMemo((): Appearance | undefined => {
    if (!choice) return undefined;
    const scheme = choice === 'system' ? systemScheme : choice;
    const choose = (next: ThemeChoice) => {
      setChoice(next);
      return AsyncStorage.setItem(STORAGE_KEY, next);
    };
    return { colors: PALETTES[scheme], scheme, choice, choose };
  }, [choice, systemScheme]);

  return appearance && <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

export const useAppearance = (): Appearance => useContext(AppearanceContext);

/** Draws its children in one palette, whatever the theme. */
export function FixedPalette({ colors, children }: { colors: Palette; children: ReactNode }) {
  const outer = useAppearance();
  const appearance = useMemo(() => ({ ...outer, colors }), [outer, colors]);
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

/** Makes a hook that returns the style sheet of the current theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (colors: Palette) => Styles) {
  const sheets = new Map<Palette, Styles>();
  return function useStyles(): Styles {
    const { colors } = useAppearance();
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}
