import { createDraft } from "@/domain/checkDraft";
import { LEAF_INDEXES, type LeafIndex } from "@/domain/checkResult";
import { Severity } from "@/domain/severity";
import { createCheckFlow } from "@/hooks/check/checkFlow";
import { createAppServices } from "@/services/appServices";

import { createPlant } from "./factories";
import { createFakePlatform } from "./fakes/fakePlatform";

/** Starts the check "check" of a new plant, with no screen. */
export async function startCheckFlow() {
  const platform = createFakePlatform();
  const services = await createAppServices(platform);
  const plantId = await createPlant(services);
  const flow = createCheckFlow(services, createDraft("check", plantId, Date.now()));
  return {
    services,
    plantId,
    flow,

    capturePhoto: (leafIndex: LeafIndex, uri: string) => {
      platform.temporaryUris.add(uri);
      flow.addPhoto(leafIndex, uri);
    },

    rateAndSave: async () => {
      for (const leafIndex of LEAF_INDEXES) flow.setSeverity(leafIndex, Severity.Watch);
      await flow.saveCheck();
      return services.checks.getCheck("check");
    },
  };
}
