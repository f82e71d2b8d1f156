/** A4, in points. */
export const PAGE_SIZE = { width: 595, height: 842 } as const;

/** In points. iOS takes the margins as a print option; Android reads the `@page` rule. */
export const PAGE_MARGIN = 36;
