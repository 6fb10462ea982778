import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import { getRequestListener } from "@hono/node-server";
import { assembleApp } from "@wrs/backend/app";
import { listen } from "@wrs/backend/commands/listen";
import { indexWaitingLabels } from "@wrs/backend/controllers/labels/waiting-labels.controller";
import { loadSamples } from "@wrs/backend/samples/index";
import { openServices, type Services } from "@wrs/backend/services";
import { readSettings, type Environment } from "@wrs/backend/settings";

/** They act on /api alone, so that the browser version still loads. */
export interface Switches {
  /** Delays every answer by this many milliseconds. */
  slow: number;
  /** Drops the connection without an answer. */
  unreachable: boolean;
  /** Answers with this status and does nothing. */
  refusing: 401 | 500 | 503 | false;
}

export interface StandIn {
  url: string;
  switches: Switches;
  services: Services;
  stop: () => Promise<void>;
}

const REFUSALS = {
  401: { code: "unauthenticated", message: "Sign in to continue." },
  500: { code: "internal", message: "Something went wrong on our side. Try again." },
  503: { code: "unavailable", message: "The server isn't answering. Try again." },
};

/** The real app with the samples, on an in-memory database and a free loopback port. */
export async function startStandIn(environment: Environment = {}): Promise<StandIn> {
  const listener = await listen("127.0.0.1", 0);
  const dataDir = mkdtempSync(join(tmpdir(), "wrs-stand-in-"));
  const quiet = {
    BARCODE_SOURCE_URL: "off",
    EXPO_PUSH_URL: "off",
    RATE_LIMIT: "off",
    LOG_LEVEL: "error",
  };
  const settings = readSettings({
    ...quiet,
    ...environment,
    DATA_DIR: dataDir,
    PORT: String(listener.port),
  });
  const services = await openServices(settings, { inMemory: true });
  await loadSamples(services);

  const switches: Switches = { slow: 0, unreachable: false, refusing: false };
  const answer = getRequestListener(assembleApp(services).fetch, { overrideGlobalObjects: false });
  listener.answerWith(async (request, response) => {
    if (!request.url?.startsWith("/api/")) return answer(request, response);
    if (switches.slow) await pause(switches.slow, undefined, { ref: false });
    if (switches.unreachable) return void request.socket.destroy();
    // No jobs run here, and a match waits for the one that indexes labels.
    if (request.url.includes("/labels/match")) await indexWaitingLabels(services);
    if (!switches.refusing) return answer(request, response);
    response.writeHead(switches.refusing, { "content-type": "application/json" });
    response.end(JSON.stringify({ error: REFUSALS[switches.refusing] }));
  });

  return {
    url: `http://127.0.0.1:${listener.port}`,
    switches,
    services,
    async stop() {
      await listener.close();
      await services.close();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
