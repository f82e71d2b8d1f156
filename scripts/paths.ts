import path from "node:path";

export const ROOT_DIRECTORY = path.dirname(__dirname);
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, "dev");
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, ".venv/bin/python");
/** src/services/platform/townAsset.ts imports this file. The number is its schema's version. */
export const TOWN_DATABASE_PATH = path.join(ROOT_DIRECTORY, "assets/generated/towns-v1.db");
