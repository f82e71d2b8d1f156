import { Severity } from "@/domain/severity";

export interface SeverityColors {
  fill: string;
  text: string;
  container: string;
}

const light = {
  background: "#F4F8F3",
  card: "#FFFFFF",
  text: "#18251B",
  textSecondary: "#56645A",
  border: "#E1E8DF",
  inputBorder: "#8A978D",
  primary: "#2E7D32",
  onPrimary: "#FFFFFF",
  primaryContainer: "#E3F3E4",
  onPrimaryContainer: "#1B5E20",
  neutralContainer: "#E3EAE1",
  pending: "#1976D2",
  treatment: "#1565C0",
  treatmentContainer: "#D9E8F5",
  error: "#A31515",
  onError: "#FFFFFF",
  errorContainer: "#FDE4E4",
  inverseSurface: "#243127",
  onInverseSurface: "#F4F8F3",
  scrim: "rgba(12, 20, 14, 0.5)",
  mapLand: "#EAF1E4",
  mapGrid: "#DAE4D3",
  mapHatch: "#94A396",
  mapOutside: "#E4E5E3",
};

export type Colors = typeof light;

const dark: Colors = {
  background: "#101511",
  card: "#1B221C",
  text: "#EEF4EE",
  textSecondary: "#A3B0A6",
  border: "#2C362E",
  inputBorder: "#6B786E",
  primary: "#6CC070",
  onPrimary: "#0B1F0D",
  primaryContainer: "#233624",
  onPrimaryContainer: "#A5D6A7",
  neutralContainer: "#2C362E",
  pending: "#82B1FF",
  treatment: "#8FBCFF",
  treatmentContainer: "#1B2B40",
  error: "#FFA8A3",
  onError: "#401C1B",
  errorContainer: "#401C1B",
  inverseSurface: "#E3EAE1",
  onInverseSurface: "#18251B",
  scrim: "rgba(0, 0, 0, 0.65)",
  mapLand: "#172018",
  mapGrid: "#232F25",
  mapHatch: "#5C6B5F",
  mapOutside: "#252826",
};

export const COLORS = { light, dark };

export const SEVERITY_COLORS: Record<"light" | "dark", Record<Severity, SeverityColors>> = {
  light: {
    [Severity.Healthy]: { fill: "#3E9B47", text: "#1B5E20", container: "#E3F3E4" },
    [Severity.Watch]: { fill: "#E5AC00", text: "#6F5000", container: "#FFF4CC" },
    [Severity.Treat]: { fill: "#E8710A", text: "#963F00", container: "#FFE9D6" },
    [Severity.Critical]: { fill: "#C62828", text: "#A31515", container: "#FDE4E4" },
  },
  dark: {
    [Severity.Healthy]: { fill: "#5DB863", text: "#A5D6A7", container: "#1D3320" },
    [Severity.Watch]: { fill: "#F2C230", text: "#F7DA7B", container: "#383012" },
    [Severity.Treat]: { fill: "#F58F3B", text: "#FFBD87", container: "#3D2613" },
    [Severity.Critical]: { fill: "#F0625D", text: "#FFA8A3", container: "#401C1B" },
  },
};

export interface PlantTint {
  background: string;
  text: string;
  /** The leaves drawn on the background of a plant's header. */
  leaf: string;
}

/** A plant without a photo takes one of these, chosen by its id. */
export const PLANT_TINTS: Record<"light" | "dark", [PlantTint, ...PlantTint[]]> = {
  light: [
    { background: "#DCEFD9", text: "#1B5E20", leaf: "#BADDB8" },
    { background: "#D9ECEA", text: "#14544D", leaf: "#B4D9CB" },
    { background: "#EFEBD3", text: "#574C0E", leaf: "#D6D8A8" },
    { background: "#E6E2F1", text: "#45377D", leaf: "#CCC8E4" },
  ],
  dark: [
    { background: "#223A24", text: "#B7E2B8", leaf: "#2F4F31" },
    { background: "#1B3835", text: "#AADDD6", leaf: "#274D47" },
    { background: "#37331A", text: "#E3DAA0", leaf: "#4B4826" },
    { background: "#2E2944", text: "#D2C9F3", leaf: "#413A5F" },
  ],
};

/** Colours for content on a photo, the camera preview or the forest gradient, in both themes. */
export const OVERLAY_COLORS = {
  background: "#08110A",
  text: "#FFFFFF",
  textSecondary: "#D5E6D6",
  control: "rgba(0, 0, 0, 0.55)",
  track: "rgba(255, 255, 255, 0.3)",
  shade: "rgba(0, 0, 0, 0.78)",
  transparent: "rgba(0, 0, 0, 0)",
};

export const FOREST_GRADIENT = ["#1B5E20", "#12401A"] as const;

export const FOREST_SEVERITY_FILLS: Record<Severity, string> = {
  [Severity.Healthy]: "#86D98B",
  [Severity.Watch]: "#F7CE46",
  [Severity.Treat]: "#FF9F4A",
  [Severity.Critical]: "#FF7A73",
};

export const SHADOWS = {
  card: "0 2px 10px rgba(16, 40, 20, 0.06)",
  floating: "0 6px 18px rgba(8, 24, 12, 0.28)",
};
