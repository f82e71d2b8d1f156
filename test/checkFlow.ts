import { createDraft, type CheckDraft } from "@/domain/checkDraft";
import { LEAF_INDEXES } from "@/domain/checkResult";
import { resumeDraft } from "@/domain/draftLocation";
import { Severity } from "@/domain/severity";
import { createAppServices, type AppServices } from "@/services/appServices";
import { createCheckFlow, type CheckFlow } from "@/services/check/checkFlow";
import { recoverPhotos } from "@/services/check/recoverPhotos";

import { createDeferred } from "./deferred";
import { createPlant } from "./factories";
import { createFakePlatform, type FakePlatform } from "./fakes/fakePlatform";
import { createTestClock } from "./sync/testClock";

function getStep(flow: CheckFlow) {
  return flow.store.getState().draft.step;
}

/** Starts the check "check" of a new plant, with no screen. */
export async function startCheckFlow(overrides: Partial<FakePlatform> = {}) {
  const platform = { ...createFakePlatform(), ...overrides };
  const clock = createTestClock();
  const services = await createAppServices(platform, clock);
  const plantId = await createPlant(services);

  async function readPhoto(path: string): Promise<string> {
    return atob((await platform.photoFiles.readBase64(path)) ?? "");
  }

  // A compressed file has its source's content, followed by ".compressed".
  services.compressPhoto = async (uri) =>
    platform.compressPhoto(await readPhoto(uri.replace(platform.photoFiles.getUri(""), "")));

  function openFlow(draft: CheckDraft) {
    const flow = createCheckFlow(services, draft);
    flow.activate();

    function rateAndAdvance(severity: Severity): void {
      flow.editDraft({ type: "photosDeclined" });
      flow.editDraft({ type: "leafRated", severity });
      flow.editDraft({ type: "leafCompleted" });
    }

    return {
      flow,
      rateAndAdvance,

      /** Photographs the current leaf. The capture's content is `content`. */
      capturePhoto: (content: string) => {
        flow.editDraft({ type: "retakeStarted" });
        const step = getStep(flow);
        if (step.type === "review") throw new Error("step must be a leaf's");
        platform.temporaryUris.add(content);
        return flow.addCapture(step.leafIndex, content);
      },

      /** Rates the current leaf and those after it Watch, and saves the check. */
      rateAndSave: async () => {
        LEAF_INDEXES.forEach(() => rateAndAdvance(Severity.Watch));
        await flow.saveCheck();
        return services.checks.getCheck("check");
      },
    };
  }

  return {
    ...openFlow(createDraft("check", plantId, clock.getTime())),
    platform,
    services,
    clock,
    plantId,

    /** Launches the app again, and resumes the stored draft. */
    resumeCheck: async () => {
      await recoverPhotos(services);
      const draft = await services.drafts.getDraft(plantId);
      if (draft === null) throw new Error(`No draft is stored for plantId ${plantId}`);
      return openFlow(resumeDraft(draft, clock.getTime()));
    },

    /** The content of each stored file, then the URI of each temporary one. */
    listFiles: async () => [
      ...(await Promise.all((await platform.photoFiles.listPaths()).map(readPhoto))),
      ...platform.temporaryUris,
    ],

    /** The content of the saved check's photos, in leaf order. */
    listSavedPhotos: async () =>
      Promise.all((await services.leafPhotos.listAllPaths()).map(readPhoto)),
  };
}

/** Holds the next compression until the returned function is called. */
export function delayCompression(services: AppServices): () => void {
  const { compressPhoto } = services;
  const { promise, resolve } = createDeferred<void>();
  services.compressPhoto = async (uri) => {
    services.compressPhoto = compressPhoto;
    const [compressedUri] = await Promise.all([compressPhoto(uri), promise]);
    return compressedUri;
  };
  return resolve;
}

/** Resolves once the flow's location has `type`. */
export function waitForLocation(flow: CheckFlow, type: CheckDraft["location"]["type"]) {
  return new Promise<void>((resolve) => {
    const resolveOnMatch = () => flow.store.getState().draft.location.type === type && resolve();
    flow.store.subscribe(resolveOnMatch);
    resolveOnMatch();
  });
}
