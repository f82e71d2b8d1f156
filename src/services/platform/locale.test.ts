import * as Localization from "expo-localization";

import { getTimeSettings } from "./locale";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

test.each([
  [true, "h23"],
  [false, "h12"],
])("with the 24-hour switch %s, the hour cycle is %s", (uses24hourClock, hourCycle) => {
  jest
    .mocked(Localization.getCalendars)
    .mockReturnValue([
      { calendar: null, firstWeekday: null, timeZone: "Asia/Tokyo", uses24hourClock },
    ]);

  expect(getTimeSettings()).toEqual({ timeZone: "Asia/Tokyo", hourCycle });
});
