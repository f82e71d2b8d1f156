import { spawn } from "node:child_process";

import { API_PORT } from "@dev/apiPort";

import { parseDevOptions, reportFailure, startExpo, superviseProcesses } from "./devProcesses";

async function runDemoServers(): Promise<void> {
  // A port of its own gives the demo its own storage in a browser.
  const options = parseDevOptions("8082");
  const args = ["--host", options.apiHost, "--port", String(API_PORT), "--demo-signals"];
  const api = spawn(process.execPath, ["--import", "tsx", "dev/fake-server/main.ts", ...args], {
    stdio: ["ignore", "inherit", "inherit"],
  });
  await superviseProcesses([api, startExpo(options, { EXPO_PUBLIC_DEMO: "true" })]);
}

runDemoServers().catch(reportFailure);
