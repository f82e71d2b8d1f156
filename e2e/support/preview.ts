import express from "express";
import { once } from "node:events";
import path from "node:path";

import { getServerPort } from "../../scripts/getServerPort";
import { DEV_DIRECTORY } from "../../scripts/paths";
import { runExpo } from "../../scripts/runExpo";

export const PREVIEW_DIRECTORY = path.join(DEV_DIRECTORY, "dist");

export async function buildPreview(): Promise<void> {
  await runExpo(DEV_DIRECTORY, ["export", "--platform", "web", "--no-minify"]);
}

/** Serves the web build in `directory` on a free loopback port. */
export async function startPreviewServer(
  directory = PREVIEW_DIRECTORY,
): Promise<{ url: string; stop: () => Promise<void> }> {
  const server = express().use(express.static(directory)).listen(0, "127.0.0.1");
  return {
    url: `http://127.0.0.1:${await getServerPort(server)}`,
    stop: async () => {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
