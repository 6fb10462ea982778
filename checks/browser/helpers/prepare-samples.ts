import { untilLabelsIndexed } from "@wrs/backend/controllers/labels/waiting-labels.controller";
import { openDatabase } from "@wrs/backend/database/open";
import { readSettings } from "@wrs/backend/settings";
import { newInstallation } from "../../support/built-server";

/** Learning the sample labels takes a server ten seconds, so one does it and the others copy its folder. */
export default async function prepareSamples() {
  const installation = newInstallation();
  const server = await installation.serve("--samples");
  const { db } = openDatabase(readSettings(installation.env));
  await untilLabelsIndexed(db).finally(() => db.destroy());
  await server.stop();
  process.env.SAMPLES_DATA_DIR = installation.dataDir;
  return installation.remove;
}
