import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ name, color, size = 20 }: IconProps): ReactElement {
  return <Ionicons name={name} color={color} size={size} aria-hidden />;
}
