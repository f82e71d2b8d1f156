import { randomUUID } from "node:crypto";

import { createEndpoints } from "@/services/api/endpoints";

import { describeContract } from "./describeContract";
import { buildPlant, EMPTY_BATCH } from "./records";

describeContract(({ transport, signIn }) => {
  const { registerDevice, restoreDevice } = createEndpoints(transport);

  test("the health check needs no token", async () => {
    expect(await transport({ method: "GET", url: "/health" })).toMatchObject({ status: 200 });
  });

  test("the same device id reaches the same rows", async () => {
    const deviceId = randomUUID();
    const plant = await (await signIn(deviceId)).putPlant(buildPlant());

    expect(await (await signIn(deviceId)).getChanges(0)).toMatchObject({ plants: [plant] });
  });

  test("a device sees no other device's rows", async () => {
    await (await signIn()).putPlant(buildPlant());

    expect(await (await signIn()).getChanges(0)).toMatchObject(EMPTY_BATCH);
  });

  test("a device id that is not a UUID gets 422", async () => {
    await expect(registerDevice("phone")).rejects.toMatchObject({ status: 422 });
  });

  test("restoring a device returns its epoch", async () => {
    const deviceId = randomUUID();
    const { syncEpoch } = await registerDevice(deviceId);

    expect(await restoreDevice(deviceId)).toMatchObject({ syncEpoch });
  });

  test("restoring an unknown device gets 404 and creates nothing", async () => {
    const deviceId = randomUUID();

    await expect(restoreDevice(deviceId)).rejects.toMatchObject({ status: 404 });
    await expect(restoreDevice(deviceId)).rejects.toMatchObject({ status: 404 });
  });

  test.each([undefined, "malformed"])("the token %s gets 401", async (accessToken) => {
    const request = createEndpoints(transport, { accessToken }).getChanges(0);

    await expect(request).rejects.toMatchObject({ status: 401 });
  });

  test("a deleted device's token gets 401, also after it registers again", async () => {
    const deviceId = randomUUID();
    const device = await signIn(deviceId);
    await device.deleteDevice();
    await signIn(deviceId);

    await expect(device.getChanges(0)).rejects.toMatchObject({ status: 401 });
  });

  test("a deleted device starts again with no rows and a new epoch", async () => {
    const deviceId = randomUUID();
    const { syncEpoch } = await registerDevice(deviceId);
    const device = await signIn(deviceId);
    await device.putPlant(buildPlant());

    await device.deleteDevice();

    expect(await registerDevice(deviceId)).not.toMatchObject({ syncEpoch });
    expect(await (await signIn(deviceId)).getChanges(0)).toMatchObject(EMPTY_BATCH);
  });
});
