import { DrizzleQueryError } from "drizzle-orm/errors";

import { createNativeError } from "@test/nativeError";

import { reportErrorToDeviceLog } from "./errorLog";
import { ApiError } from "../api/apiError";

function captureLogEntry(error: unknown): string {
  const consoleSpy = jest.spyOn(console, "error").mockImplementation();
  reportErrorToDeviceLog("saveCheck", error);
  const entry = consoleSpy.mock.calls.join();
  consoleSpy.mockRestore();
  return entry;
}

test("an entry names the operation, the error's class and where it was thrown", () => {
  expect(captureLogEntry(new TypeError("x is undefined"))).toMatch(
    /^saveCheck failed: TypeError\n\s+at .*errorLog\.test\.ts/,
  );
});

test("an entry has the code of the error's cause", () => {
  const cause = createNativeError("SQLITE_FULL", "database or disk is full");

  expect(captureLogEntry(new DrizzleQueryError("insert", [], cause))).toContain(
    "caused by\nError code=SQLITE_FULL",
  );
});

test("an entry has the status of an API error", () => {
  expect(captureLogEntry(new ApiError("Bad gateway", 502))).toContain("ApiError status=502");
});

test.each<[string, unknown]>([
  ["a query's parameters", new DrizzleQueryError("insert", ["Rosemary", 57.64911])],
  ["a parameter that resembles a frame", new DrizzleQueryError("insert", ["a\n  at Rosemary"])],
  ["the message of a cause", new Error("failed", { cause: new Error("Rosemary") })],
  ["a request's body", Object.assign(new Error("failed"), { config: { data: "57.64911" } })],
  ["a thrown string", "Rosemary"],
])("an entry omits %s", (_name, error) => {
  expect(captureLogEntry(error)).not.toMatch(/Rosemary|57\.64911/);
});

test("an error that is its own cause is logged", () => {
  const error = new RangeError("cycle");
  error.cause = error;

  expect(captureLogEntry(error)).toMatch(/^saveCheck failed: RangeError/);
});
