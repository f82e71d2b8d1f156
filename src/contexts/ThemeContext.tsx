import { StatusBar } from "expo-status-bar";
import { createContext, use, useMemo, type ReactElement, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import { THEMES, type Theme } from "@/constants/theme";

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  appearance: Theme["scheme"] | "system";
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = appearance === "system" ? systemScheme : appearance;
  return (
    <ThemeContext value={THEMES[scheme]}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useThemedStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
