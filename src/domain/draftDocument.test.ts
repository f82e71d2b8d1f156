import DOCUMENTS_1_0_0 from "@test/fixtures/drafts-1.0.0.json";
import DOCUMENTS_1_1_0 from "@test/fixtures/drafts-1.1.0.json";

import { createDraft, type CheckDraft } from "./checkDraft";
import { parseDraftDocument, toDraftDocument } from "./draftDocument";

const EMPTY_LEAF = { severity: null, photoPath: null, fallbackPhotoPath: null };
const RATED_LEAF = { severity: 2, photoPath: "a.jpg", fallbackPhotoPath: null } as const;
const DRAFT: CheckDraft = {
  ...createDraft("check", "plant", 1000),
  step: { type: "retake", leafIndex: 2 },
  leaves: { 1: RATED_LEAF, 2: RATED_LEAF, 3: RATED_LEAF },
  change: { originalLeaf: RATED_LEAF, isRated: true },
  location: { type: "found", coordinates: { lat: 1, lon: 2 }, accuracyMeters: 8 },
  symptoms: ["spots"],
};

test("a draft is read back as it was stored", () => {
  expect(parseDraftDocument(JSON.parse(JSON.stringify(toDraftDocument(DRAFT))))).toEqual(DRAFT);
});

test.each([
  { version: 3 },
  { step: { type: "rating", leafIndex: 4 } },
  { step: null },
  { leaves: { 1: RATED_LEAF } },
  { leaves: { 1: RATED_LEAF, 2: RATED_LEAF, 3: { ...RATED_LEAF, severity: 7 } } },
  { leaves: { 1: RATED_LEAF, 2: RATED_LEAF, 3: EMPTY_LEAF } },
  { location: { type: "found", coordinates: { lat: 91, lon: 0 }, accuracyMeters: 8 } },
  { symptoms: ["rust"] },
  { checkedAt: "1000" },
])("a document with %j is invalid", (fields) => {
  expect(parseDraftDocument({ ...toDraftDocument(DRAFT), ...fields })).toBeNull();
});

test.each([null, "draft", {}])("%j is no document", (document) => {
  expect(parseDraftDocument(document)).toBeNull();
});

describe("a draft of 1.0.0", () => {
  test("at the review opens whole", () => {
    expect(parseDraftDocument(DOCUMENTS_1_0_0.atReview)).toEqual({
      checkId: "check",
      plantId: "d686329e-2798-40ef-b72c-2ede9b52f230",
      step: { type: "review" },
      leaves: {
        1: { severity: 0, photoPath: "photo-1.jpg", fallbackPhotoPath: null },
        2: { severity: 3, photoPath: null, fallbackPhotoPath: null },
        3: { severity: 1, photoPath: "photo-2.jpg", fallbackPhotoPath: null },
      },
      change: null,
      usesCamera: true,
      checkedAt: 1781948460000,
      location: {
        type: "found",
        coordinates: { lat: 40.7128, lon: -74.006 },
        accuracyMeters: 10_000,
      },
      locationRequestedAt: 1781948460000,
      symptoms: [],
      note: "Brown rings 🍅\nafter rain",
    });
  });

  test.each([
    ["atCamera", { type: "camera", leafIndex: 2 }],
    ["compressingRetake", { type: "rating", leafIndex: 1 }],
    ["withoutCamera", { type: "rating", leafIndex: 2 }],
    ["resumed", { type: "rating", leafIndex: 2 }],
  ] as const)("%s opens at %j", (name, expected) => {
    expect(parseDraftDocument(DOCUMENTS_1_0_0[name])?.step).toEqual(expected);
  });

  test.each([
    [
      "atCamera",
      { type: "found", coordinates: { lat: 57.64911, lon: 10.40744 }, accuracyMeters: null },
    ],
    ["withoutCamera", { type: "noPermission" }],
    ["locationRemoved", { type: "removed" }],
    ["resumed", { type: "expired" }],
  ] as const)("%s has the location %j", (name, expected) => {
    expect(parseDraftDocument(DOCUMENTS_1_0_0[name])?.location).toEqual(expected);
  });

  test("with a retake in compression keeps both photos", () => {
    expect(parseDraftDocument(DOCUMENTS_1_0_0.compressingRetake)?.leaves[1]).toEqual({
      severity: null,
      photoPath: "capture-0B7D5E1A-3C44-4F6B-8A19-D2E60F9C3B57.jpg",
      fallbackPhotoPath: "photo-1.jpg",
    });
  });
});

test.each(Object.entries(DOCUMENTS_1_1_0))(
  "the draft %s of 1.1.0 opens whole",
  (_name, document) => {
    const { version, ...expectedDraft } = document;

    expect(parseDraftDocument(document)).toEqual(expectedDraft);
  },
);
