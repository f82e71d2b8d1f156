import { getLocationLabelKey } from "./locationLabels";

test.each(["bed2", "Bed 02", "Béd #2"])("%s is Bed 2", (label) => {
  expect(getLocationLabelKey(label)).toBe("bed 2");
});

test.each([
  ["Bed 20", "Bed 2"],
  ["Bed 102", "Bed 12"],
  ["Row 1 2", "Row 12"],
  ["Level -1", "Level 1"],
])("%s is not %s", (firstLabel, secondLabel) => {
  expect(getLocationLabelKey(firstLabel)).not.toBe(getLocationLabelKey(secondLabel));
});
