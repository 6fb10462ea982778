import { availableParallelism } from "node:os";
import { Piscina } from "piscina";
import { perServices, type Services } from "@/services";
import { workerFile } from "@/utils/paths";
import type * as barcodeTasks from "@/vision/barcodes/tasks";
import type * as labelIndexTasks from "@/vision/labels/index-tasks";
import type * as labelTasks from "@/vision/labels/matching-tasks";

/** Low enough to give way to requests, yet not starved on a busy machine. */
const NICENESS = 10;

/** A worker's exports, called on one of its threads. */
type Remote<Tasks> = <Name extends keyof Tasks & string>(
  name: Name,
  ...input: Tasks[Name] extends (...input: infer Input) => unknown ? Input : never
) => Promise<Tasks[Name] extends (input: never) => infer Result ? Awaited<Result> : never>;

/** Threads start on first use and exit when idle, which returns their wasm memory. */
function threadsFor<Tasks>(
  worker: string,
  maxThreads: number,
  idleTimeout: number,
): (services: Services) => Remote<Tasks> {
  return perServices((services) => {
    const pool = new Piscina({
      filename: workerFile(worker),
      minThreads: 0,
      maxThreads,
      idleTimeout,
      // Elsewhere, priority belongs to the whole process.
      niceIncrement: process.platform === "linux" ? NICENESS : 0,
      resourceLimits: { maxYoungGenerationSizeMb: 8 },
      recordTiming: false,
    });
    services.onClose(() => pool.destroy());
    return (name, ...input) => pool.run(input[0], { name });
  });
}

export const barcodeThreads = threadsFor<typeof barcodeTasks>(
  "barcode",
  // Each takes over 100 MB while it works.
  availableParallelism() > 4 ? 2 : 1,
  60_000,
);
export const labelThread = threadsFor<typeof labelTasks>("label", 1, 60_000);
/** Holds the index, which is costly to load, so it stays. */
export const labelIndexThread = threadsFor<typeof labelIndexTasks>("label-index", 1, Infinity);
