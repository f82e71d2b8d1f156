import cors from "cors";
import express, { type Express } from "express";
import { once } from "node:events";
import { createServer } from "node:http";
import { setTimeout as delay } from "node:timers/promises";
import { WebSocketServer } from "ws";

import type { HttpRequest } from "@/services/api/transport";

import { FakeApi } from "./fakeApi";
import { FAULTS_PATH, faultsSchema, type Faults } from "./faults";
import { createLiveSocketHandler } from "./liveSocket";

export interface FakeServer {
  url: string;
  api: FakeApi;
  setFaults: (faults: Faults) => void;
  close: () => Promise<void>;
}

const METHODS: HttpRequest["method"][] = ["GET", "POST", "PUT", "DELETE"];

function createApp(api: FakeApi, controls: { faults: Faults }): Express {
  const app = express().set("etag", false);
  app.use(cors({ exposedHeaders: "Retry-After" }), express.json({ limit: "4mb" }));

  app.get(FAULTS_PATH, (_request, response) => void response.json(controls.faults));
  app.put(FAULTS_PATH, (request, response) => {
    controls.faults = faultsSchema.validateSync(request.body);
    response.json(controls.faults);
  });

  app.use(async (request, response) => {
    const method = METHODS.find((candidate) => candidate === request.method);
    if (!method) return void response.sendStatus(405);

    const { status, delayMs, dropsResponse } = controls.faults;
    if (delayMs) await delay(delayMs, undefined, { ref: false });
    if (status) return void response.status(status).json({ detail: "injected fault" });

    const accessToken = request.headers.authorization?.replace(/^Bearer /, "");
    const result = api.handleRequest({ method, url: request.url, body: request.body, accessToken });
    if (dropsResponse) request.socket.destroy();
    else response.status(result.status).json(result.body);
  });
  return app;
}

/** Serves a `FakeApi` over HTTP and WebSocket. Port 0 takes a free port. */
export async function startFakeServer({ port = 0, host = "127.0.0.1" } = {}): Promise<FakeServer> {
  const api = new FakeApi();
  const controls: { faults: Faults } = { faults: {} };
  const server = createServer(createApp(api, controls));
  await once(server.listen(port, host), "listening");
  const socketServer = new WebSocketServer({ server, path: "/signals/live" });
  socketServer.on("connection", createLiveSocketHandler(api));

  const address = server.address();
  if (address === null || typeof address === "string") throw new Error("server has no TCP port");
  return {
    url: `http://${host}:${address.port}`,
    api,
    setFaults: (faults) => {
      controls.faults = faults;
    },
    close: async () => {
      socketServer.clients.forEach((socket) => socket.terminate());
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
