import { spawn, type ChildProcess } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

import { getDatabaseUrl, prepareDatabase } from "./database";
import { getServerPort } from "./getServerPort";
import { PYTHON_PATH, SERVER_DIRECTORY } from "./paths";
import { runPython } from "./runPython";

const POLL_INTERVAL_MS = 100;
const STARTUP_TIMEOUT_MS = 60_000;
const LOG_TAIL_LENGTH = 4000;
// A Jest worker that is busy compiling misses the close of an idle connection, and reuses it.
const KEEP_ALIVE_SECONDS = 600;

export interface ApiServer {
  url: string;
  databaseUrl: string;
  /** Ends the process with SIGKILL, as a crash would. */
  kill: () => Promise<void>;
  /** Starts a killed server again, with the same port, database and secret. */
  restart: () => Promise<void>;
  /** Stops the server and drops its database. */
  stop: () => Promise<void>;
}

function createTestDatabaseUrl(): string {
  const name = `trefoil_test_${randomBytes(6).toString("hex")}`;
  // `URL` rejects some PostgreSQL addresses, such as a user name without a host.
  return getDatabaseUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  const port = await getServerPort(server);
  await once(server.close(), "close");
  return port;
}

async function waitUntilHealthy(url: string, child: ChildProcess): Promise<void> {
  let logTail = "";
  child.stderr?.on("data", (chunk) => {
    logTail = `${logTail}${chunk}`.slice(-LOG_TAIL_LENGTH);
  });

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (child.exitCode === null && Date.now() < deadline) {
    const isHealthy = await fetch(`${url}/health`).then(
      (response) => response.ok,
      () => false,
    );
    if (isHealthy) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`The API server at ${url} did not become healthy:\n${logTail}`);
}

/**
 * Starts the real server on a free loopback port, over a new database on the PostgreSQL server of
 * DATABASE_URL. `settings` are environment variables of the server.
 */
export async function startApiServer(settings: Record<string, string> = {}): Promise<ApiServer> {
  const databaseUrl = createTestDatabaseUrl();
  await prepareDatabase(databaseUrl);

  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    JWT_SECRET: randomBytes(32).toString("hex"),
    CORS_ORIGINS: "*",
    MAX_NEW_DEVICES_PER_HOUR: "1000000",
    ...settings,
  };
  let endProcess: (signal: NodeJS.Signals) => Promise<void>;

  function startProcess(): Promise<void> {
    const options = ["--port", `${port}`, "--timeout-keep-alive", `${KEEP_ALIVE_SECONDS}`];
    const child = spawn(PYTHON_PATH, ["-m", "uvicorn", "trefoil.main:app", ...options], {
      cwd: SERVER_DIRECTORY,
      stdio: ["ignore", "ignore", "pipe"],
      env,
    });
    const exitPromise = once(child, "exit");
    endProcess = async (signal) => {
      child.kill(signal);
      await exitPromise;
    };
    return waitUntilHealthy(url, child);
  }

  async function stop(): Promise<void> {
    await endProcess("SIGTERM");
    await runPython(["tests.drop_database"], { DATABASE_URL: databaseUrl });
  }

  try {
    await startProcess();
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, databaseUrl, kill: () => endProcess("SIGKILL"), restart: startProcess, stop };
}
