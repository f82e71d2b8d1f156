import type { CDPSession, Page } from "@playwright/test";

export interface Variant {
  name: string;
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  colorScheme: "light" | "dark";
  fontScale: number;
}

export const DEFAULT_VARIANT: Variant = {
  name: "light",
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  colorScheme: "light",
  fontScale: 1,
};

export const VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { ...DEFAULT_VARIANT, name: "dark", colorScheme: "dark" },
  {
    ...DEFAULT_VARIANT,
    name: "small",
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
  },
  { ...DEFAULT_VARIANT, name: "large-text", fontScale: 2 },
];

/** Applies everything of `variant` except its font scale. */
export async function applyVariant(page: Page, session: CDPSession, variant: Variant) {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(variant.viewport);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets: variant.insets });
}
