import { openServices, type Services } from "@/services";
import { readSettings } from "@/settings";

/** Opens the database for one command and closes it afterwards. */
export async function withServices<T>(work: (services: Services) => Promise<T>): Promise<T> {
  const services = await openServices(readSettings(process.env));
  try {
    return await work(services);
  } finally {
    await services.close();
  }
}
