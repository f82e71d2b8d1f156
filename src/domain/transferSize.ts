/** The most records in one batch or one page of changes. */
export const MAX_TRANSFER_SIZE = 500;

const TRANSFER_SIZES = [1, 4, 20, 100, MAX_TRANSFER_SIZE];

/** Five times this duration, which the next size may take, is still within the request timeout. */
const QUICK_REQUEST_MS = 2500;

export function getSizeAfterTimeout(size: number): number {
  return TRANSFER_SIZES.filter((candidate) => candidate < size).at(-1) ?? size;
}

/** Only a quick request that was full shows that the link can carry more. */
export function getSizeAfterSuccess(
  size: number,
  request: { recordCount: number; durationMs: number },
): number {
  if (request.recordCount < size || request.durationMs > QUICK_REQUEST_MS) return size;
  return TRANSFER_SIZES.find((candidate) => candidate > size) ?? size;
}
