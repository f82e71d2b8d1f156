export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

/** Horizontal margin of every screen. */
export const GUTTER = 16;

export const RADII = { thumbnail: 14, input: 16, card: 20, summary: 24, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;
export const PRIMARY_BUTTON_HEIGHT = 54;

export const TRANSITION_DURATION_MS = 200;
