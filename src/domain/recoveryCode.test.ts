import fc from "fast-check";

import { formatRecoveryCode, parseRecoveryCode } from "./recoveryCode";

const DEVICE_ID = "0123abcd-0000-4000-8000-00000000ffff";
const CODE = "04HT-QK80-0100-1000-0000-007Z-ZZTJ";

test("a code has seven groups of four characters", () => {
  expect(formatRecoveryCode(DEVICE_ID)).toBe(CODE);
});

test("every device id survives the round trip", () => {
  fc.assert(fc.property(fc.uuid(), (id) => parseRecoveryCode(formatRecoveryCode(id)) === id));
});

test.each([
  ["lower case", CODE.toLowerCase()],
  ["no dashes", CODE.replaceAll("-", "")],
  ["spaces and line breaks", ` ${CODE.replaceAll("-", " ")}\n`],
  ["en dashes", CODE.replaceAll("-", "–")],
  ["O for 0", CODE.replaceAll("0", "O")],
  ["I for 1", CODE.replaceAll("1", "I")],
  ["l for 1", CODE.replaceAll("1", "l")],
])("a code typed with %s is accepted", (_description, code) => {
  expect(parseRecoveryCode(code)).toBe(DEVICE_ID);
});

test.each(["", CODE.slice(1), `${CODE}0`, CODE.replace("0", "U")])("%j is refused", (code) => {
  expect(parseRecoveryCode(code)).toBeNull();
});

test("every single wrong character is detected", () => {
  const code = CODE.replaceAll("-", "");
  const typos = [...code].flatMap((_, index) =>
    [..."0123456789ABCDEFGHJKMNPQRSTVWXYZ"].map(
      (character) => code.slice(0, index) + character + code.slice(index + 1),
    ),
  );

  expect(typos.filter((typo) => typo !== code && parseRecoveryCode(typo) !== null)).toEqual([]);
});

test("every swap of neighboring characters is detected", () => {
  const code = CODE.replaceAll("-", "");
  const typos = [...code.slice(1)].map(
    (character, index) => code.slice(0, index) + character + code[index] + code.slice(index + 2),
  );

  expect(typos.filter((typo) => typo !== code && parseRecoveryCode(typo) !== null)).toEqual([]);
});
