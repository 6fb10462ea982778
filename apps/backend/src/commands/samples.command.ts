import type { Command } from "commander";
import { removeSamples } from "@/samples";
import { withServices } from "./with-services";

export function samplesCommand(program: Command): void {
  program
    .command("samples")
    .description("manage the sample catalogue")
    .command("remove")
    .description("remove the sample catalogue")
    .action(async () => {
      await withServices(removeSamples);
      console.log("The sample catalogue is removed.");
    });
}
