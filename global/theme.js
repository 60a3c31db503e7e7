import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES } from './palettes';

export const TITLE_FONT = 'Poppins-SemiBold';
export const RADIUS = 8;
export const PADDING = 16;
export const TOUCH = 44;

/** Keeps a column of text or rows readable in a desktop window. */
export const COLUMN = { width: '100%', maxWidth: 720, alignSelf: 'center' };

/** 'light' or 'dark'. */
export const SchemeContext = createContext('light');

export const useColours = () => PALETTES[use(SchemeContext)];

/** Turns a function from colours to styles into a hook that gives the current theme's sheet. */
export function themedStyles(describe) {
  const sheets = {
    light: StyleSheet.create(describe(PALETTES.light)),
    dark: StyleSheet.create(describe(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[use(SchemeContext)];
  };
}

/** The bordered card that rows, sections and results sit on. */
export const cardIn = (colours) => ({
  borderRadius: RADIUS,
  borderWidth: 1,
  borderColor: colours.border,
  backgroundColor: colours.card,
});
