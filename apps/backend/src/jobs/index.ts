import { dropExpiredSessions } from "@/auth/session";
import { sweepLabelPictures } from "@/catalogue/labels";
import { rebuildAnalyses } from "@/catalogue/reread-reviews";
import { removeDeletedUsers } from "@/controllers/accounts/deletion.controller";
import { joinWaitingWines } from "@/controllers/admin/joining.controller";
import { emptyDeletedEntries } from "@/controllers/cellar/cellar.controller";
import { startDuePrices } from "@/controllers/imports/due-prices.controller";
import { fetchDueFeeds } from "@/controllers/imports/feeds.controller";
import { forgetOldRuns } from "@/controllers/imports/import-log.controller";
import { indexWaitingLabels } from "@/controllers/labels/waiting-labels.controller";
import { forgetOldChoices } from "@/controllers/scan/choices.controller";
import { flushScanCounts, forgetOldScanCounts } from "@/controllers/scan/scan-counts.controller";
import { readReceipts, sendPushes } from "@/controllers/social/push.controller";
import { raiseAllAlerts } from "@/controllers/social/raise-alerts.controller";
import { sweepInbox } from "@/imports/inbox";
import { saveServersTable, warmSearch } from "@/search/current-table";
import { finishRefreshes } from "@/search/refresh";
import { watchDatabase } from "./database-watch";
import type { Job } from "./scheduler";

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const EVERYWHERE = { onEveryServer: true };
const TO_THE_END = { ...EVERYWHERE, alsoAtShutdown: true };

/** Every background job. A name is stored with the job's lease. */
export const JOBS: Job[] = [
  { name: "rebuild-review-analyses", everySeconds: 30, run: rebuildAnalyses },
  { name: "join-waiting-wines", everySeconds: 10, run: joinWaitingWines },

  { name: "flush-scan-counts", everySeconds: 10, run: flushScanCounts, ...TO_THE_END },
  { name: "forget-scan-counts", everySeconds: DAY, run: forgetOldScanCounts },
  { name: "forget-scan-choices", everySeconds: DAY, run: forgetOldChoices },
  { name: "index waiting labels", everySeconds: 10, run: indexWaitingLabels, ...EVERYWHERE },
  { name: "sweep label pictures", everySeconds: DAY, run: sweepLabelPictures },

  { name: "feeds", everySeconds: MINUTE, run: fetchDueFeeds },
  { name: "due-prices", everySeconds: 10, run: startDuePrices },
  { name: "import-inbox", everySeconds: HOUR, run: sweepInbox },
  { name: "import-log", everySeconds: DAY, run: forgetOldRuns },

  { name: "deleted-users", everySeconds: HOUR, run: removeDeletedUsers },
  { name: "deleted-entries", everySeconds: DAY, run: emptyDeletedEntries },
  { name: "expired-sessions", everySeconds: DAY, run: dropExpiredSessions },

  { name: "refresh search", everySeconds: 15, run: finishRefreshes },
  { name: "warm search", everySeconds: 2, run: warmSearch, ...EVERYWHERE },
  { name: "save search", everySeconds: MINUTE, run: saveServersTable },

  { name: "raise-alerts", everySeconds: MINUTE, run: raiseAllAlerts },
  { name: "send-pushes", everySeconds: 20, run: sendPushes },
  { name: "read-push-receipts", everySeconds: MINUTE, run: readReceipts },

  { name: "watch database", everySeconds: 1, run: watchDatabase, ...TO_THE_END },
];
