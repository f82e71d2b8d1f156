import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { parseArgs } from "node:util";

import { DEV_DIRECTORY } from "./paths";
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from "./runExpo";

interface DevOptions {
  expoPort: string;
  isLocalhost: boolean;
  /** The address that the API listens on. */
  apiHost: string;
}

export function parseDevOptions(defaultExpoPort: string): DevOptions {
  const { values } = parseArgs({
    options: {
      localhost: { type: "boolean", default: false },
      port: { type: "string", default: defaultExpoPort },
    },
  });
  return {
    expoPort: values.port,
    isLocalhost: values.localhost,
    apiHost: values.localhost ? "127.0.0.1" : "0.0.0.0",
  };
}

/** Starts Expo on this terminal, so that its QR code and keyboard shortcuts work. */
export function startExpo(
  { expoPort, isLocalhost }: DevOptions,
  environment: Record<string, string> = {},
): ChildProcess {
  const args = ["start", "--dev-client", "--scheme", "trefoil", "--port", expoPort];
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args, isLocalhost ? "--localhost" : "--lan"], {
    cwd: DEV_DIRECTORY,
    stdio: "inherit",
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
  });
}

/** Stops all `children` as soon as one exits or this process is interrupted. */
export async function superviseProcesses(children: ChildProcess[]): Promise<void> {
  const exitPromises = children.map((child) => once(child, "exit"));
  const signalPromises = ["SIGINT", "SIGTERM"].map((signal) => once(process, signal));
  await Promise.race([...exitPromises, ...signalPromises]);

  process.exitCode = children.find((child) => child.exitCode)?.exitCode ?? 0;
  for (const child of children) child.kill();
  await Promise.all(exitPromises);
}

export function reportFailure(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
