import { SEVERITIES } from "@/domain/severity";

import { COLORS, FOREST_GRADIENT, OVERLAY_COLORS, PLANT_TINTS, SEVERITY_COLORS } from "./colors";

const MINIMUM_CONTRAST = 4.5;

function calculateLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground: string, background: string) {
  const luminances = [calculateLuminance(foreground), calculateLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test("the contrast of black on white is 21", () => {
  expect(calculateContrast("#000000", "#FFFFFF")).toBeCloseTo(21);
});

describe.each(["light", "dark"] as const)("the %s palette", (scheme) => {
  const colors = COLORS[scheme];

  test.each([
    ["text", "background"],
    ["text", "card"],
    ["textSecondary", "mapLand"],
    ["textSecondary", "mapOutside"],
    ["text", "neutralContainer"],
    ["textSecondary", "background"],
    ["textSecondary", "card"],
    ["textSecondary", "neutralContainer"],
    ["textSecondary", "primaryContainer"],
    ["primary", "background"],
    ["primary", "card"],
    ["onPrimary", "primary"],
    ["onPrimaryContainer", "primaryContainer"],
    ["treatment", "card"],
    ["treatment", "treatmentContainer"],
    ["error", "background"],
    ["error", "card"],
    ["error", "errorContainer"],
    ["onError", "error"],
    ["onInverseSurface", "inverseSurface"],
  ] as const)("has readable %s on %s", (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MINIMUM_CONTRAST,
    );
  });

  test.each(PLANT_TINTS[scheme])(
    "has readable text on the leaves of tint $background",
    ({ text, leaf }) => {
      expect(calculateContrast(text, leaf)).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
    },
  );

  test.each(SEVERITIES)("has readable text on the container of severity %d", (severity) => {
    const { text, container } = SEVERITY_COLORS[scheme][severity];
    expect(calculateContrast(text, container)).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
  });
});

test.each(FOREST_GRADIENT)("secondary overlay text is readable on %s", (background) => {
  expect(calculateContrast(OVERLAY_COLORS.textSecondary, background)).toBeGreaterThanOrEqual(
    MINIMUM_CONTRAST,
  );
});
