// A code is one 140-bit number in Crockford base 32: the device id, then 12 check bits that make
// the number a multiple of a prime. That detects every wrong character and every swapped pair.
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const CODE_LENGTH = 28;
const CHECK_BIT_COUNT = 12n;
const MODULUS = 4093n;

export function formatRecoveryCode(deviceId: string): string {
  const payload = BigInt(`0x${deviceId.replace(/-/g, "")}`) << CHECK_BIT_COUNT;
  const value = payload + ((MODULUS - (payload % MODULUS)) % MODULUS);
  return value
    .toString(ALPHABET.length)
    .padStart(CODE_LENGTH, "0")
    .replace(/./g, (digit) => ALPHABET.charAt(parseInt(digit, ALPHABET.length)))
    .replace(/(.{4})(?!$)/g, "$1-");
}

/** Returns the device id, or null if `code` has a wrong length, character or checksum. */
export function parseRecoveryCode(code: string): string | null {
  const characters = code
    .toUpperCase()
    .replace(/[\s\p{Pd}\p{Cf}]/gu, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
  const digits = Array.from(characters, (character) => ALPHABET.indexOf(character));
  if (digits.length !== CODE_LENGTH || digits.includes(-1)) return null;

  const value = digits.reduce((sum, digit) => sum * BigInt(ALPHABET.length) + BigInt(digit), 0n);
  if (value % MODULUS !== 0n) return null;
  return (value >> CHECK_BIT_COUNT)
    .toString(16)
    .padStart(32, "0")
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
}
