const COLLATOR = new Intl.Collator(undefined, { numeric: true });

/** Compares text in the phone's locale, and numbers by value: "Bed 2" precedes "Bed 11". */
export function compareNaturally(first: string, second: string): number {
  return COLLATOR.compare(first, second);
}
