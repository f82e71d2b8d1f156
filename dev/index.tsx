import { registerRootComponent } from "expo";
import { Suspense, use } from "react";

import { App } from "@/App";

import { FaultPanel } from "./FaultPanel";
import { createDevServices } from "./createDevServices";
import { DEMO_LAUNCH_OPTIONS } from "./demo/demoLaunchOptions";

/** `npm run dev:fake` sets this. */
const isDemo = process.env.EXPO_PUBLIC_DEMO === "true";

const servicesPromise = createDevServices(
  globalThis.trefoilLaunchOptions ?? (isDemo ? DEMO_LAUNCH_OPTIONS : {}),
);

function DevApp() {
  const services = use(servicesPromise);
  return (
    <>
      <App services={services} />
      {isDemo && <FaultPanel apiUrl={services.apiUrl} />}
    </>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
