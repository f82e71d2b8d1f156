import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/App";
import { getApiUrl } from "@/config/environment";
import { createPlatformServices } from "@/services/platform/platformServices";

const services = createPlatformServices(getApiUrl());

registerRootComponent(() => createElement(App, { services }));
