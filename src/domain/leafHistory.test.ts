import { buildLeafHistory } from "@test/leafHistory";

import { describeLeafHistory, summarizeTreatment } from "./leafHistory";

const formatDay = (time: number) => `on day ${time}`;

test("a treatment after the latest check has no result yet", () => {
  expect(summarizeTreatment(buildLeafHistory({ treatmentTimes: [25] }), formatDay)).toEqual({
    title: "Treated on day 25",
    result: "not checked since",
  });
});

test("a treatment before every check has no summary", () => {
  expect(summarizeTreatment(buildLeafHistory({ treatmentTimes: [5] }), formatDay)).toBeNull();
});

test("the description gives each check and treatment in time order", () => {
  expect(describeLeafHistory(buildLeafHistory({ treatmentTimes: [15] }), formatDay)).toBe(
    "Checked on day 10: low Treat, middle Treat, top Treat. Treated on day 15. " +
      "Checked on day 20: low Treat, middle Watch, top Healthy.",
  );
});
