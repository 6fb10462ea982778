import { addEntryPhotoEndpoint, editEntryEndpoint, entryPhotosEndpoint } from "@wrs/schemas/cellar";
import { changesEndpoint } from "@wrs/schemas/changes";
import { DONE } from "@wrs/schemas/endpoint";
import {
  editListEndpoint,
  editListItemEndpoint,
  listPricesEndpoint,
  listPricingEndpoint,
} from "@wrs/schemas/shopping-list";
import { editEntry } from "@/controllers/cellar/cellar.controller";
import { changesSince } from "@/controllers/cellar/changes.controller";
import { addEntryPhoto, entryPhotoLinks } from "@/controllers/cellar/entry-photos.controller";
import {
  editList,
  editListItem,
  listPricing,
} from "@/controllers/cellar/shopping-lists.controller";
import { queuePhoto } from "@/vision/photo-queue";
import type { Router } from "./router";

const EDITS = { rate: { name: "edits", count: 600, seconds: 60 } };
const UPLOADS = { rate: { name: "cellar-photos", count: 30, seconds: 60 } };
const done = (): typeof DONE => DONE;

export function cellarRoutes({ on, services }: Router): void {
  on(changesEndpoint, ({ user, query }) => changesSince(services, user, query.since));
  on(
    editEntryEndpoint,
    ({ user, params, body }) => editEntry(services, user.id, params.id, body).then(done),
    EDITS,
  );
  on(
    addEntryPhotoEndpoint,
    async ({ user, params, form }) => ({
      key: await queuePhoto(services, user.id, form.photo, () =>
        addEntryPhoto(services, user.id, params.id, form),
      ),
    }),
    UPLOADS,
  );
  on(entryPhotosEndpoint, async ({ user, params }) => ({
    photos: await entryPhotoLinks(services, user.id, params.id),
  }));
  on(
    editListEndpoint,
    ({ user, params, body }) => editList(services, user.id, params.id, body).then(done),
    EDITS,
  );
  on(
    editListItemEndpoint,
    ({ user, params, body }) => editListItem(services, user.id, params, body).then(done),
    EDITS,
  );
  on(listPricingEndpoint, ({ user, params, query }) =>
    listPricing(services, user.id, params.id, query.province),
  );
  on(listPricesEndpoint, async ({ user, params, query }) => {
    const pricing = await listPricing(services, user.id, params.id, query.province);
    return Object.fromEntries(Object.entries(pricing).map(([id, { price }]) => [id, price]));
  });
}
