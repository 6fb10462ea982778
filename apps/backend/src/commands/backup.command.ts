import type { Command } from "commander";
import { restoreBackup, writeBackup } from "@/backup/backup";
import { readSettings } from "@/settings";

export function backupCommands(program: Command): void {
  program
    .command("backup <folder>")
    .description("copy the database and photos to a new folder; the server may keep running")
    .action(async (folder: string) => {
      await writeBackup(readSettings(process.env), folder);
      console.log(`Backed up to ${folder}.`);
    });

  program
    .command("restore <folder>")
    .description("bring back a backup; stop the server first")
    .action(async (folder: string) => {
      const aside = await restoreBackup(readSettings(process.env), folder);
      console.log(
        `Restored from ${folder}. Everyone must sign in again.${aside ? ` What was there before is in ${aside}.` : ""}`,
      );
    });
}
