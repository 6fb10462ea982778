import type { Job } from "@/jobs/scheduler";
import type { Router } from "@/routes/router";
import type { Services } from "@/services";

/** How one area of the product plugs into the server. */
export interface Feature {
  routes?: ((router: Router) => void)[];
  jobs?: Job[];
  /** Adds this area's samples, after those of the features listed before it. */
  loadSamples?: (services: Services) => Promise<void>;
  /** Removes them, before those of the features listed before it. */
  removeSamples?: (services: Services) => Promise<void>;
}
