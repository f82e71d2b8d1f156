import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import {
  createPhoneWithBasil,
  findHeading,
  openReview,
  photographAndRate,
  saveCheck,
  selectSeverity,
  startCheck,
} from "@test/checkSteps";
import { fakeCamera, resetFakeCamera } from "@test/fakes/fakeCamera";
import { createFakePermission } from "@test/fakes/fakePlatform";
import { pressControl, type PhoneFixture } from "@test/renderApp";

async function setForeground({ platform }: PhoneFixture, isInForeground: boolean) {
  await act(async () => platform.isInForeground.setValue(isInForeground));
}

afterEach(resetFakeCamera);

test("the iOS swipe goes back one leaf", async () => {
  await startCheck(await createPhoneWithBasil());
  await photographAndRate("Treat");
  const heading = await findHeading("Leaf 2 of 3");

  await act(async () =>
    fireEvent(heading, "nativeDismissCancelled", { nativeEvent: { dismissCount: 1 } }),
  );

  expect(await findHeading("Leaf 1 of 3")).toBeOnTheScreen();
});

describe("camera", () => {
  test("Continue without photo is chosen once for the whole check", async () => {
    await startCheck(
      await createPhoneWithBasil({ cameraPermission: createFakePermission("blocked") }),
    );

    await pressControl("Continue without photo");
    for (const label of ["Healthy", "Treat", "Watch"]) {
      await selectSeverity(label);
      await pressControl("Next");
    }

    expect(await findHeading("Review check")).toBeOnTheScreen();
  });

  test("a permission granted in the system settings applies on return", async () => {
    const cameraPermission = createFakePermission("blocked");
    const openSystemSettings = async () => void (cameraPermission.status = "granted");
    const phone = await createPhoneWithBasil({ cameraPermission, openSystemSettings });
    await startCheck(phone);

    await pressControl("Open settings");
    await setForeground(phone, false);
    await setForeground(phone, true);

    expect(await screen.findByTestId("camera")).toBeOnTheScreen();
  });

  test("a permission that cannot be read does not block the check", async () => {
    const getStatus = () => Promise.reject(new Error("No permissions module"));
    const cameraPermission = { ...createFakePermission("granted"), getStatus };
    await startCheck(await createPhoneWithBasil({ cameraPermission }));

    await pressControl("Continue without photo");

    expect(await findHeading("How does it look?")).toBeOnTheScreen();
  });

  test("Use the camera starts it once the permission is granted", async () => {
    const cameraPermission = createFakePermission("undetermined", "granted");
    await startCheck(await createPhoneWithBasil({ cameraPermission }));

    await pressControl("Use the camera");

    expect(await screen.findByTestId("camera")).toBeOnTheScreen();
  });

  test("a mount error counts although iOS sends the ready event after it", async () => {
    fakeCamera.start = ({ onMountError, onCameraReady }) => {
      onMountError?.({ message: "Camera could not be started" });
      onCameraReady?.();
    };

    await startCheck(await createPhoneWithBasil());

    expect(await findHeading("No camera is available")).toBeOnTheScreen();
  });

  test("no camera is mounted in the background", async () => {
    const phone = await createPhoneWithBasil();
    await startCheck(phone);
    await screen.findByTestId("camera");

    await setForeground(phone, false);

    expect(screen.queryByTestId("camera")).not.toBeOnTheScreen();
  });

  test("the shutter works again after a failed capture", async () => {
    fakeCamera.takePictureAsync = () => Promise.reject(new Error("Failed to capture image"));
    await startCheck(await createPhoneWithBasil());
    await pressControl("Take photo");

    await screen.findByText("That photo of leaf 1 didn't work. Try again.");
    resetFakeCamera();
    await pressControl("Take photo");

    expect(await screen.findByLabelText("Enlarge the photo of leaf 1")).toBeOnTheScreen();
  });

  test("Review, Back, Retake shows one live camera", async () => {
    await openReview(await createPhoneWithBasil());

    await pressControl("Back");
    await pressControl("Retake");

    await screen.findByRole("button", { name: "Take photo", disabled: false });
    expect(screen.getAllByTestId("camera", { includeHiddenElements: true })).toHaveLength(1);
  });

  test("the torch stays on for the next leaf", async () => {
    await startCheck(await createPhoneWithBasil());

    await pressControl("Torch", "switch");
    await photographAndRate("Healthy");

    expect(await screen.findByTestId("camera")).toHaveProp("enableTorch", true);
  });

  test("a pinch zooms the preview", async () => {
    await startCheck(await createPhoneWithBasil());
    await screen.findByTestId("camera");

    await act(async () =>
      fireGestureHandler(getByGestureTestId("zoom"), [
        { state: State.BEGAN, scale: 1 },
        { state: State.ACTIVE, scale: 1 },
        { scale: 2 },
      ]),
    );

    expect(screen.getByTestId("camera")).toHaveProp("zoom", 0.2);
  });
});

describe("location", () => {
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
});
