import { accountPageRoutes } from "./account-pages.routes";
import { accountRoutes } from "./account.routes";
import { adminWineRoutes } from "./admin-wines.routes";
import { adminRoutes } from "./admin.routes";
import { alertRoutes } from "./alerts.routes";
import { cellarRoutes } from "./cellar.routes";
import { contentRoutes } from "./content.routes";
import { feedRoutes } from "./feeds.routes";
import { friendRoutes } from "./friends.routes";
import { healthRoutes } from "./health.routes";
import { importRoutes } from "./imports.routes";
import { photoRoutes } from "./photos.routes";
import type { Router } from "./router";
import { sampleRoutes } from "./samples.routes";
import { scanRoutes } from "./scan.routes";
import { searchRoutes } from "./search.routes";
import { shelfRoutes } from "./shelf.routes";
import { signInRoutes } from "./sign-in.routes";
import { stockRoutes } from "./stock.routes";
import { submissionRoutes } from "./submissions.routes";
import { visionRoutes } from "./vision.routes";
import { wineDetailRoutes } from "./wines.routes";

/** Every route of the API, and the pages that the server draws itself. */
export const ROUTES: ((router: Router) => void)[] = [
  wineDetailRoutes,
  sampleRoutes,
  scanRoutes,
  shelfRoutes,
  submissionRoutes,
  visionRoutes,
  importRoutes,
  feedRoutes,
  signInRoutes,
  accountPageRoutes,
  accountRoutes,
  cellarRoutes,
  searchRoutes,
  stockRoutes,
  contentRoutes,
  alertRoutes,
  friendRoutes,
  adminRoutes,
  adminWineRoutes,
  healthRoutes,
  photoRoutes,
];
