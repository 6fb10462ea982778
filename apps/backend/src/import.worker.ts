import { importWithLog, type BackgroundImport } from "@/imports/background";
import { openServices } from "@/services";

export default async function importOnThread({
  settings,
  clockOffsetMs,
  request,
  path,
}: BackgroundImport): Promise<void> {
  const services = await openServices(settings, {
    now: () => new Date(Date.now() + clockOffsetMs),
  });
  try {
    await importWithLog(services, request, path);
  } finally {
    await services.close();
  }
}

export { outlineFile } from "@/imports/outline";
