import { Appearance } from "react-native";

/** Applies `appearance` to what the system draws: menus, scroll bars, the share sheet. */
export function setNativeAppearance(appearance: "light" | "dark" | "system"): void {
  Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
}
