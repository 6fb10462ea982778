#!/usr/bin/env node
import { Command } from "commander";
import { samplesCommand } from "@/commands/samples.command";
import { serveCommand } from "@/commands/serve.command";
import { FEATURES } from "@/features";
import { asProblem } from "@/problem";

const program = new Command("wine-review-scanner");
for (const add of [
  serveCommand,
  ...FEATURES.flatMap(({ commands = [] }) => commands),
  samplesCommand,
])
  add(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(
    process.env.LOG_LEVEL === "debug" ? error : (asProblem(error) ?? (error as Error)).message,
  );
  process.exit(1);
}
