import { screen } from "@testing-library/react-native";

import {
  createPhoneWithBasil,
  findHeading,
  openReview,
  saveCheck,
  startCheck,
} from "@test/checkSteps";
import { resetFakeCamera } from "@test/fakes/fakeCamera";
import { createFakePermission } from "@test/fakes/fakePlatform";
import { pressControl } from "@test/renderApp";

afterEach(resetFakeCamera);

test("the first check has a location after Use my location", async () => {
  const locationPermission = createFakePermission("undetermined", "granted");
  await startCheck(await createPhoneWithBasil({ locationPermission }));

  await pressControl("Use my location");
  await pressControl("All three look healthy");

  expect(await screen.findByText("Location added")).toBeOnTheScreen();
});

test("the camera's system prompt does not follow the location's by itself", async () => {
  const cameraPermission = createFakePermission("undetermined", "granted");
  const locationPermission = createFakePermission("undetermined", "granted");
  await startCheck(await createPhoneWithBasil({ cameraPermission, locationPermission }));

  await pressControl("Use my location");

  await findHeading("Photograph each leaf");
  expect(cameraPermission.requestCount).toBe(0);
});

describe("after Not now", () => {
  async function declineLocation() {
    const locationPermission = createFakePermission("undetermined", "granted");
    await startCheck(await createPhoneWithBasil({ locationPermission }));
    await pressControl("Not now");
  }

  test("the next check does not ask", async () => {
    await declineLocation();
    await pressControl("Close");

    await pressControl(/^Start check of/);

    expect(await findHeading("Leaf 1 of 3")).toBeOnTheScreen();
  });

  test("Turn on in the review adds the location", async () => {
    await declineLocation();
    await pressControl("All three look healthy");

    await pressControl("Turn on");

    expect(await screen.findByText("Location added")).toBeOnTheScreen();
  });
});

test("Save does not wait for a request that never resolves", async () => {
  const phone = await createPhoneWithBasil({ findLocation: () => new Promise(() => {}) });
  await openReview(phone);
  await screen.findByText("Finding location");

  await saveCheck(phone);
  await pressControl(/confidence, leaves/);

  expect(await screen.findByText("No location")).toBeOnTheScreen();
});

test("Try again finds a fix that the first request missed", async () => {
  const findLocation = jest
    .fn()
    .mockResolvedValueOnce({ type: "noFix" })
    .mockResolvedValue({ type: "found", coordinates: { lat: 1, lon: 2 }, accuracyMeters: 3000 });
  await openReview(await createPhoneWithBasil({ findLocation }));

  await pressControl("Try again");

  expect(await screen.findByText("Area s01mt · approximate, within 3 km")).toBeOnTheScreen();
});

test.each([
  [false, "Near Skagen · within 12 m"],
  [true, "Near Skagen · within 12 m It will be backed up to the server"],
])("with backUpLocations %s, the review says %s", async (backUpLocations, expected) => {
  const phone = await createPhoneWithBasil();
  phone.services.settings.setState({ backUpLocations });

  await openReview(phone);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("removing the location withdraws the announced signal", async () => {
  const phone = await createPhoneWithBasil();
  phone.services.settings.setState({ shareSignals: true });
  await openReview(phone);
  await screen.findByText("An anonymous signal will be shared");

  await pressControl("Remove location");

  expect(screen.queryByText("An anonymous signal will be shared")).not.toBeOnTheScreen();
});

test("a check whose location was removed has no coordinates", async () => {
  const phone = await createPhoneWithBasil();
  await openReview(phone);

  await pressControl("Remove location");

  expect(await saveCheck(phone)).toMatchObject({ lat: null, lon: null, geohash: null });
});
