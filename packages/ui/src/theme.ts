import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { palettes, type Palette, type Scheme } from "./tokens";

export const SchemeContext = createContext<Scheme>("light");

export const useScheme = () => useContext(SchemeContext);

export const usePalette = () => palettes[useScheme()];

/** Builds a stylesheet once for each theme, and returns the hook that picks the current one. */
export function themed<T extends StyleSheet.NamedStyles<T>>(describe: (palette: Palette) => T) {
  const sheets = {
    light: StyleSheet.create(describe(palettes.light)),
    dark: StyleSheet.create(describe(palettes.dark)),
  };
  return function useStyles(): T {
    return sheets[useScheme()];
  };
}

/** A text colour for each tone. */
export const useInks = themed((palette) =>
  Object.fromEntries(Object.entries(palette).map(([tone, color]) => [tone, { color }])),
);
