import { newRetailerSchema } from "@wrs/schemas/retailer";
import type { Command } from "commander";
import { insertRetailer } from "@/catalogue/retailers";
import { validated } from "@/utils/validated";
import { withServices } from "./with-services";

export function retailerCommand(program: Command): void {
  program
    .command("retailer")
    .description("manage retailers")
    .command("add <slug> <name> <province>")
    .description("add a private retailer")
    .action(async (slug: string, name: string, province: string) => {
      const retailer = validated(newRetailerSchema, { slug, name, province });
      await withServices(({ db }) =>
        db.transaction().execute((trx) => insertRetailer(trx, retailer)),
      );
      console.log(`Added ${retailer.name}. Import its prices with --retailer ${retailer.slug}.`);
    });
}
