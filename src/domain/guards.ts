// Plain type guards instead of yup, which is too slow for the records of a restore or a backup.

export type Guard<Value> = (value: unknown) => value is Value;
export type Predicate = (value: unknown) => boolean;

export const isString: Guard<string> = (value) => typeof value === "string";
export const isBoolean: Guard<boolean> = (value) => typeof value === "boolean";
export const isNumber: Guard<number> = (value): value is number => Number.isFinite(value);

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}

export function allowNull(predicate: Predicate): Predicate {
  return (value) => value === null || predicate(value);
}

export function createMemberGuard<Member>(members: readonly Member[]): Guard<Member> {
  return (value): value is Member => members.some((member) => member === value);
}

export function createArrayGuard<Item>(isItem: Guard<Item>): Guard<Item[]> {
  return (value): value is Item[] => Array.isArray(value) && value.every(isItem);
}

/** `fields` needs a predicate for every key, so a new field of `Value` fails to compile. */
export function createObjectGuard<Value>(fields: Record<keyof Value, Predicate>): Guard<Value> {
  const entries = Object.entries<Predicate>(fields);
  return (value): value is Value =>
    isObject(value) && entries.every(([key, predicate]) => predicate(value[key]));
}
