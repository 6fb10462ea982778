import { attentionEndpoint } from "@wrs/schemas/admin/attention";
import type { Collection, Stored } from "@wrs/schemas/admin/collection";
import { curatedCollection, pairingCollection, videoCollection } from "@wrs/schemas/admin/guides";
import { listingCollection } from "@wrs/schemas/admin/listings";
import {
  retailerChoicesEndpoint,
  retailerCollection,
  rulesCollection,
  saveTipsEndpoint,
} from "@wrs/schemas/admin/retailers";
import { reviewCollection } from "@wrs/schemas/admin/reviews";
import { stockCollection, storeChoicesEndpoint, storeCollection } from "@wrs/schemas/admin/stores";
import { familyCollection } from "@wrs/schemas/admin/wines";
import type { DONE } from "@wrs/schemas/endpoint";
import { needsAttention } from "@/controllers/editing/attention.controller";
import { finishEdit, runEdit, type Keeper } from "@/controllers/editing/edits";
import { familyKeeper } from "@/controllers/editing/families.controller";
import { curatedKeeper, pairingKeeper, videoKeeper } from "@/controllers/editing/guides.controller";
import { listingKeeper } from "@/controllers/editing/listings.controller";
import { rulesKeeper } from "@/controllers/editing/retailer-rules.controller";
import {
  changeRetailer,
  retailerChoices,
  retailerKeeper,
} from "@/controllers/editing/retailers.controller";
import { reviewKeeper } from "@/controllers/editing/reviews.controller";
import { stockKeeper } from "@/controllers/editing/stock.controller";
import { storeChoices, storeKeeper } from "@/controllers/editing/stores.controller";
import { onImportThread } from "@/imports/background";
import type { Router } from "./router";

export function editingRoutes({ on, services }: Router): void {
  function mount<C extends Collection>(
    collection: C,
    typedKeeper: Keeper<C>,
    removeElsewhere?: (seen: Stored) => Promise<typeof DONE>,
  ): void {
    const { list, add, save, remove }: Collection = collection;
    const keeper = typedKeeper as unknown as Keeper<Collection>;
    on(list, ({ query }) => keeper.list(services, query));
    on(add, async ({ body }) => ({
      id: await runEdit(services, (edit) => keeper.add(edit, body)),
    }));
    on(save, ({ params, query, body }) =>
      finishEdit(services, (edit) => keeper.save(edit, { ...params, ...query }, body)),
    );
    on(remove, ({ params, query }) => {
      const seen = { ...params, ...query };
      return removeElsewhere?.(seen) ?? finishEdit(services, (edit) => keeper.remove(edit, seen));
    });
  }
  mount(familyCollection, familyKeeper);
  mount(reviewCollection, reviewKeeper);
  mount(listingCollection, listingKeeper);
  mount(retailerCollection, retailerKeeper);
  mount(rulesCollection, rulesKeeper);
  mount(storeCollection, storeKeeper, (seen) => onImportThread(services, "deleteStore", seen));
  mount(stockCollection, stockKeeper);
  mount(pairingCollection, pairingKeeper);
  mount(curatedCollection, curatedKeeper);
  mount(videoCollection, videoKeeper);

  on(attentionEndpoint, () => needsAttention(services));
  on(retailerChoicesEndpoint, async () => ({ items: await retailerChoices(services.db) }));
  on(storeChoicesEndpoint, async ({ query }) => ({ items: await storeChoices(services, query.q) }));
  on(saveTipsEndpoint, ({ params, query, body }) =>
    finishEdit(services, ({ trx }) => changeRetailer(trx, { ...params, ...query }, body)),
  );
}
