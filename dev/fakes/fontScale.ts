import { Dimensions } from "react-native";

/**
 * react-native-web always reports a `fontScale` of 1. After each resize, this reports the root
 * element's `data-font-scale` attribute instead, which the screenshot script sets.
 */
export function installFontScale(): void {
  Dimensions.addEventListener("change", ({ window }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}
