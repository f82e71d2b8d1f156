import { useEffect, useState } from "react";

import { createAppServices, type AppServices } from "@/services/appServices";
import type { PlatformServices } from "@/services/platform/platformServices";

type Startup =
  | { type: "loading" }
  | { type: "ready"; services: AppServices }
  | { type: "failed"; cause: "storageFull" | "database"; retry: () => void };

/** Opens the database and creates the services that depend on it. */
export function useAppServices(platform: PlatformServices): Startup {
  const [attemptCount, setAttemptCount] = useState(0);
  const [startup, setStartup] = useState<Startup>({ type: "loading" });

  useEffect(() => {
    function retry(): void {
      setStartup({ type: "loading" });
      setAttemptCount(attemptCount + 1);
    }
    createAppServices(platform).then(
      (services) => setStartup({ type: "ready", services }),
      (error) => {
        platform.reportError("createAppServices", error);
        const cause = platform.photoFiles.isStorageFull() ? "storageFull" : "database";
        setStartup({ type: "failed", cause, retry });
      },
    );
  }, [platform, attemptCount]);

  return startup;
}
