import { parseArgs } from "node:util";

import { addDemoSignals } from "./demoSignals";
import { startFakeServer } from "./startFakeServer";

const { values } = parseArgs({
  options: {
    port: { type: "string", default: "8000" },
    host: { type: "string", default: "127.0.0.1" },
    "demo-signals": { type: "boolean", default: false },
  },
});

void startFakeServer({ port: Number(values.port), host: values.host }).then((server) => {
  if (values["demo-signals"]) addDemoSignals(server.api);
  console.log(`The in-memory server listens at ${server.url}`);
});
