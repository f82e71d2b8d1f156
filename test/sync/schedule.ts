import fc from "fast-check";

// Random schedules for two phones that share a journal.

const editArbitrary = fc.record({
  action: fc.constantFrom(
    "createPlant",
    "updatePlant",
    "deletePlant",
    "createCheck",
    "updateCheck",
    "deleteCheck",
    "createCareNote",
    "updateCareNote",
    "deleteCareNote",
  ),
  /** Selects the record to edit, modulo the number of candidates. */
  targetIndex: fc.nat(3),
});

/** What happens to one request. An edit is made while the response is in flight. */
const requestEventArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.constantFrom(
      "none",
      "none",
      "lostRequest",
      "lostResponse",
      "timeout",
      "unauthorized",
      "serverError",
      "serverReset",
      "appKilled",
    ),
  },
  { weight: 1, arbitrary: editArbitrary },
);

const eventArbitrary = fc.oneof(
  { weight: 10, arbitrary: fc.record({ type: fc.constant("edit"), edit: editArbitrary }) },
  {
    weight: 7,
    arbitrary: fc.record({
      type: fc.constant("sync"),
      requestEvents: fc.array(requestEventArbitrary, { maxLength: 4 }),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant("shiftClock"),
      offsetMs: fc.constantFrom(-3_600_000, -1, 1, 30_000, 3_600_000),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constantFrom("restart", "restart", "serverReset", "serverReset", "fillBatch"),
    }),
  },
);

export const scheduleArbitrary = fc.array(
  fc.record({ phoneIndex: fc.constantFrom(0, 1), event: eventArbitrary }),
  { minLength: 5, maxLength: 30, size: "max" },
);

type Generated<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export type Edit = Generated<typeof editArbitrary>;
export type RequestEvent = Generated<typeof requestEventArbitrary>;
export type ScheduleEvent = Generated<typeof eventArbitrary>;
