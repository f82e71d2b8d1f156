import { SYMPTOM_GUIDES } from "./symptomGuides";
import { SYMPTOMS } from "./symptoms";

describe.each(SYMPTOMS)("the guide to %s", (symptom) => {
  const guide = SYMPTOM_GUIDES[symptom];

  it("has three to five causes", () => {
    expect([3, 4, 5]).toContain(guide.causes.length);
  });

  it("names no pesticide and no dose", () => {
    expect(JSON.stringify(guide)).not.toMatch(/cides?\b|neem|soap|\boil\b|copper|sul(f|ph)ur|\d/i);
  });
});
