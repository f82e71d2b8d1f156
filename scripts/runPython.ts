import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { promisify } from "node:util";

import { PYTHON_PATH, SERVER_DIRECTORY } from "./paths";

/** Runs `python -m <args>` in server/ and returns its stdout. A failure's message is its stderr. */
export async function runPython(
  args: string[],
  environment: Record<string, string> = {},
): Promise<string> {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error(
      "The server's packages are missing. Run:\n" +
        "python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.txt",
    );
  }
  try {
    const options = { cwd: SERVER_DIRECTORY, env: { ...process.env, ...environment } };
    return (await promisify(execFile)(PYTHON_PATH, ["-m", ...args], options)).stdout;
  } catch (error) {
    if (!(error instanceof Error && "stderr" in error)) throw error;
    throw new Error(String(error.stderr).trim(), { cause: error });
  }
}
