import { spawn } from "node:child_process";
import { once } from "node:events";

export const EXPO_CLI_PATH = require.resolve("expo/bin/cli");

/** No command needs an Expo account or a network. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** Runs `expo <args>` in `directory`. A failure's message holds the command's output. */
export async function runExpo(
  directory: string,
  args: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  const child = spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: directory,
    stdio: ["ignore", "pipe", "pipe"],
    env: { ...process.env, ...EXPO_ENVIRONMENT, CI: "1", ...environment },
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.on("data", (chunk) => (output += String(chunk)));
  }
  await once(child, "close");
  if (child.exitCode !== 0) throw new Error(`expo ${args.join(" ")} failed:\n${output}`);
}
