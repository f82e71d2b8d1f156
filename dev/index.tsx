import { registerRootComponent } from "expo";
import { Suspense, use } from "react";

import { App } from "@/App";

import { createDevServices } from "./createDevServices";

const servicesPromise = createDevServices(globalThis.trefoilLaunchOptions ?? {});

function DevApp() {
  const services = use(servicesPromise);
  return <App services={services} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
