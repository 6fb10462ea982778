import { attentionEndpoint, coverageEndpoint } from "@wrs/schemas/admin/attention";
import type { Collection, Stored } from "@wrs/schemas/admin/collection";
import {
  curatedCollection,
  curatedLineupEndpoint,
  pairingCollection,
  pairingLineupEndpoint,
  videoCollection,
} from "@wrs/schemas/admin/content";
import { listingCollection } from "@wrs/schemas/admin/listings";
import {
  retailerChoicesEndpoint,
  retailerCollection,
  rulesCollection,
  saveTipsEndpoint,
} from "@wrs/schemas/admin/retailers";
import { reviewCollection } from "@wrs/schemas/admin/reviews";
import { stockCollection, storeChoicesEndpoint, storeCollection } from "@wrs/schemas/admin/stores";
import { familyCollection, keptByEndpoint } from "@wrs/schemas/admin/wines";
import type { DONE } from "@wrs/schemas/endpoint";
import { needsAttention } from "@/controllers/admin/attention.controller";
import { finishEdit, runEdit, type CollectionQueries } from "@/controllers/admin/collection";
import { latestCoverage } from "@/controllers/admin/coverage.controller";
import { curatedLineup, curatedQueries } from "@/controllers/admin/curated-lists.controller";
import { familyQueries } from "@/controllers/admin/families.controller";
import { keptBy } from "@/controllers/admin/kept-by.controller";
import { listingQueries } from "@/controllers/admin/listings.controller";
import { pairingLineup, pairingQueries } from "@/controllers/admin/pairings.controller";
import { rulesQueries } from "@/controllers/admin/retailer-rules.controller";
import {
  changeRetailer,
  retailerChoices,
  retailerQueries,
} from "@/controllers/admin/retailers.controller";
import { reviewQueries } from "@/controllers/admin/reviews.controller";
import { stockQueries } from "@/controllers/admin/stock.controller";
import { storeChoices, storeQueries } from "@/controllers/admin/stores.controller";
import { videoQueries } from "@/controllers/admin/videos.controller";
import { onTaskThread } from "@/controllers/threads/task-threads";
import type { Router } from "./router";

export function adminRoutes({ on, services }: Router): void {
  function mount<C extends Collection>(
    collection: C,
    typedQueries: CollectionQueries<C>,
    removeElsewhere?: (seen: Stored) => Promise<typeof DONE>,
  ): void {
    const { list, add, save, remove }: Collection = collection;
    const queries = typedQueries as unknown as CollectionQueries<Collection>;
    on(list, ({ query }) => queries.list(services, query));
    on(add, async ({ body }) => ({
      id: await runEdit(services, (edit) => queries.add(edit, body)),
    }));
    on(save, ({ params, query, body }) =>
      finishEdit(services, (edit) => queries.save(edit, { ...params, ...query }, body)),
    );
    on(remove, ({ params, query }) => {
      const seen = { ...params, ...query };
      return removeElsewhere?.(seen) ?? finishEdit(services, (edit) => queries.remove(edit, seen));
    });
  }
  mount(familyCollection, familyQueries);
  mount(reviewCollection, reviewQueries);
  mount(listingCollection, listingQueries);
  mount(retailerCollection, retailerQueries);
  mount(rulesCollection, rulesQueries);
  mount(storeCollection, storeQueries, (seen) => onTaskThread(services, "deleteStore", seen));
  mount(stockCollection, stockQueries);
  mount(pairingCollection, pairingQueries);
  mount(curatedCollection, curatedQueries);
  mount(videoCollection, videoQueries);

  on(attentionEndpoint, () => needsAttention(services));
  on(coverageEndpoint, () => latestCoverage(services));
  on(keptByEndpoint, ({ params, query }) => keptBy(services.db, params.id, query.years));
  on(pairingLineupEndpoint, ({ query }) => pairingLineup(services.db, query));
  on(curatedLineupEndpoint, ({ query }) => curatedLineup(services.db, query.kind));
  on(retailerChoicesEndpoint, async () => ({ items: await retailerChoices(services.db) }));
  on(storeChoicesEndpoint, async ({ query }) => ({ items: await storeChoices(services, query.q) }));
  on(saveTipsEndpoint, ({ params, query, body }) =>
    finishEdit(services, ({ trx }) => changeRetailer(trx, { ...params, ...query }, body)),
  );
}
