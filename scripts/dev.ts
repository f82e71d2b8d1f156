import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";

import { API_PORT } from "@dev/apiPort";

import { getDatabaseUrl, prepareDatabase } from "./database";
import { parseDevOptions, reportFailure, startExpo, superviseProcesses } from "./devProcesses";
import { PYTHON_PATH, SERVER_DIRECTORY } from "./paths";

async function runDevServers(): Promise<void> {
  const options = parseDevOptions("8081");
  await prepareDatabase(getDatabaseUrl());

  const address = ["--host", options.apiHost, "--port", String(API_PORT)];
  const api = spawn(PYTHON_PATH, ["-m", "uvicorn", "trefoil.main:app", ...address], {
    cwd: SERVER_DIRECTORY,
    stdio: ["ignore", "inherit", "inherit"],
    env: {
      // The network can reach this API, so its secret is not a known one. After a restart, the app
      // signs in again by itself.
      JWT_SECRET: randomBytes(32).toString("hex"),
      CORS_ORIGINS: `http://localhost:${options.expoPort},http://127.0.0.1:${options.expoPort}`,
      ...process.env,
    },
  });
  await superviseProcesses([api, startExpo(options)]);
}

runDevServers().catch(reportFailure);
