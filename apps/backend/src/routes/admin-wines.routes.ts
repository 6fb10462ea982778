import {
  decideDuplicatesEndpoint,
  dismissReportsEndpoint,
  duplicatesEndpoint,
  familyNamingsEndpoint,
  mergeFamiliesEndpoint,
  reportedJoinsEndpoint,
  splitFamilyEndpoint,
} from "@wrs/schemas/admin/duplicates";
import {
  addVintageEndpoint,
  familySheetEndpoint,
  linkBarcodeEndpoint,
  removeLabelEndpoint,
  removeVintageEndpoint,
  unlinkBarcodeEndpoint,
  uploadLabelEndpoint,
  wineChoicesEndpoint,
} from "@wrs/schemas/admin/wines";
import { DONE } from "@wrs/schemas/endpoint";
import { addLabel, removeLabel } from "@/catalogue/labels";
import { wineIdOf } from "@/catalogue/wine-rows";
import { linkBarcode, unlinkBarcode } from "@/controllers/admin/barcodes.controller";
import { finishEdit, runEdit } from "@/controllers/admin/collection";
import {
  decideDuplicates,
  listDuplicates,
  mergeInto,
} from "@/controllers/admin/duplicates.controller";
import { addVintage, removeVintage } from "@/controllers/admin/families.controller";
import { familySheet } from "@/controllers/admin/family-rows";
import {
  dismissReports,
  familyNamings,
  reportedJoins,
  splitOut,
} from "@/controllers/admin/namings.controller";
import { wineChoices } from "@/controllers/admin/wine-lookup";
import { queuePhoto } from "@/vision/photo-queue";
import type { Router } from "./router";

export function adminWineRoutes({ on, services }: Router): void {
  on(familySheetEndpoint, ({ params }) => familySheet(services, params.id));
  on(wineChoicesEndpoint, async ({ query }) => ({ items: await wineChoices(services, query.q) }));

  on(addVintageEndpoint, async ({ params, body }) => ({
    id: await runEdit(services, (edit) => addVintage(edit, params.id, body)),
  }));
  on(removeVintageEndpoint, ({ params }) =>
    finishEdit(services, ({ trx }) => removeVintage(trx, params.id)),
  );

  on(linkBarcodeEndpoint, ({ body }) => finishEdit(services, ({ trx }) => linkBarcode(trx, body)));
  on(unlinkBarcodeEndpoint, ({ params }) =>
    finishEdit(services, ({ trx }) => unlinkBarcode(trx, params.id, params.gtin)),
  );

  on(uploadLabelEndpoint, async ({ user, params, form: { photo } }) => {
    const wineId = await wineIdOf(services.db, params.id);
    await queuePhoto(services, user.id, photo, async () =>
      addLabel(services, wineId, new Uint8Array(await photo.arrayBuffer())),
    );
    return DONE;
  });
  on(removeLabelEndpoint, async ({ params }) => {
    await removeLabel(services, params.id);
    return DONE;
  });

  on(duplicatesEndpoint, ({ query }) => listDuplicates(services, query));
  on(decideDuplicatesEndpoint, ({ body }) => decideDuplicates(services, body));
  on(mergeFamiliesEndpoint, ({ params, body }) =>
    finishEdit(services, (edit) => mergeInto(edit, params.id, body)),
  );

  on(familyNamingsEndpoint, async ({ params }) => ({
    items: await familyNamings(services.db, params.id),
  }));
  on(splitFamilyEndpoint, async ({ params, body }) => ({
    id: await runEdit(services, (edit) => splitOut(edit, params.id, body.namingIds)),
  }));
  on(reportedJoinsEndpoint, ({ query }) => reportedJoins(services.db, query));
  on(dismissReportsEndpoint, ({ params }) =>
    finishEdit(services, ({ trx }) => dismissReports(trx, params.id)),
  );
}
