import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import {
  createPhoneWithBasil,
  findHeading,
  openReview,
  photographAndRate,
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
