import { formatSingleLeafAdvice } from "./carePlan";
import { Severity } from "./severity";

const { Healthy, Watch, Treat, Critical } = Severity;

test("a single Critical leaf asks for a look at more leaves before removal", () => {
  expect(formatSingleLeafAdvice([Critical, Healthy, Healthy])).toBe(
    "Only one of the three leaves was rated Critical. Look at more leaves before you remove the plant.",
  );
});

test("a single Treat leaf does not mention removal", () => {
  expect(formatSingleLeafAdvice([Healthy, Treat, Watch])).toBe(
    "Only one of the three leaves was rated Treat. Look at more leaves to see if it has spread.",
  );
});

test.each([[[Critical, Critical, Healthy]], [[Healthy, Healthy, Healthy]]] as const)(
  "leaves %j, of which several share the status, get no advice",
  (leaves) => {
    expect(formatSingleLeafAdvice(leaves)).toBeNull();
  },
);
