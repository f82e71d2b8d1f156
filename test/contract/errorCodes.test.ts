import { randomUUID } from "node:crypto";

import { createEndpoints } from "@/services/api/endpoints";

import { describeContract } from "./describeContract";
import { buildCheck, EMPTY_BATCH } from "./records";

describeContract(({ transport }) => {
  test("a request without a token has the code invalid_token", async () => {
    const response = await transport({ method: "GET", url: "/sync/changes" });

    expect(response).toMatchObject({ status: 401, body: { code: "invalid_token" } });
  });

  test("restoring an unregistered device has the code unknown_device", async () => {
    const body = { deviceId: randomUUID() };

    const response = await transport({ method: "POST", url: "/auth/restore", body });

    expect(response).toMatchObject({ status: 404, body: { code: "unknown_device" } });
  });

  test("a check of an unstored plant has the code unknown_plant", async () => {
    const { accessToken } = await createEndpoints(transport).registerDevice(randomUUID());
    const body = { ...EMPTY_BATCH, checks: [buildCheck(randomUUID())] };

    const response = await transport({ method: "POST", url: "/sync/batch", body, accessToken });

    expect(response).toMatchObject({ status: 409, body: { code: "unknown_plant" } });
  });
});
