import { getRequestListener } from "@hono/node-server";
import type { Command } from "commander";
import { assembleApp } from "@/app";
import { JOBS } from "@/jobs";
import { scheduleJobs } from "@/jobs/scheduler";
import { loadSamples } from "@/samples";
import { openServices } from "@/services";
import { publicUrlOf, readSettings } from "@/settings";
import { listen } from "./listen";

async function serve({ samples }: { samples?: boolean }): Promise<void> {
  const given = readSettings(process.env);
  const listener = await listen(given.HOST, given.PORT);
  const services = await openServices({ ...given, PORT: listener.port });
  if (samples) await loadSamples(services);
  listener.answerWith(getRequestListener(assembleApp(services).fetch));
  scheduleJobs(services, JOBS);

  const stopped = new Promise((resolve) =>
    process.once("SIGINT", resolve).once("SIGTERM", resolve),
  );
  console.log(`Wine Review Scanner is ready at ${publicUrlOf(services.settings)}`);
  await stopped;
  await listener.close();
  await services.close();
}

export function serveCommand(program: Command): void {
  program
    .command("serve")
    .description("migrate the database, then serve the app, the console and the API")
    .option("--samples", "load the sample catalogue into an empty database")
    .action(serve);
}
