import { execFile, spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import {
  closeSync,
  cpSync,
  existsSync,
  mkdtempSync,
  openSync,
  readFileSync,
  rmSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

export const CLI = fileURLToPath(new URL("../../apps/backend/dist/cli.js", import.meta.url));

type Environment = Record<string, string | undefined>;

export interface CommandResult {
  status: number;
  stdout: string;
  stderr: string;
}

export interface RunningServer {
  url: string;
  process: ChildProcess;
  logs: () => string;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

/** The built command line on a data folder of its own. */
export interface Installation {
  dataDir: string;
  env: Environment;
  run: (...args: string[]) => Promise<CommandResult>;
  serve: (...args: string[]) => Promise<RunningServer>;
  /** Stops its servers and deletes the folder, unless the caller supplied it. */
  remove: () => Promise<void>;
}

const ISOLATED = {
  HOST: "127.0.0.1",
  PORT: "0",
  DATABASE_URL: "",
  BARCODE_SOURCE_URL: "off",
  EXPO_PUSH_URL: "off",
  RATE_LIMIT: "off",
};

export function newInstallation(settings: Environment = {}, cli = CLI): Installation {
  const scratch = mkdtempSync(join(tmpdir(), "wrs-built-"));
  const dataDir = settings.DATA_DIR ?? join(scratch, "data");
  const env = { ...process.env, ...ISOLATED, ...settings, DATA_DIR: dataDir };
  const servers: RunningServer[] = [];

  const run: Installation["run"] = (...args) =>
    new Promise((resolve) => {
      execFile(
        process.execPath,
        [cli, ...args],
        { env, maxBuffer: 2 ** 28 },
        (error, stdout, stderr) =>
          resolve({ status: error ? Number(error.code ?? 1) : 0, stdout, stderr }),
      );
    });

  const serve: Installation["serve"] = async (...args) => {
    const { SAMPLES_DATA_DIR: prepared } = process.env;
    if (prepared && args.includes("--samples") && !existsSync(dataDir))
      cpSync(prepared, dataDir, { recursive: true });
    const logFile = join(scratch, `server-${servers.length}.log`);
    const log = openSync(logFile, "a");
    const child = spawn(process.execPath, [cli, "serve", ...args], {
      env,
      stdio: ["ignore", "pipe", log],
    });
    closeSync(log);
    const exited = once(child, "exit");
    const logs = (): string => readFileSync(logFile, "utf8");
    for await (const line of createInterface(child.stdout!)) {
      const url = /http\S+/.exec(line)?.[0];
      if (!url) continue;
      const stop: RunningServer["stop"] = async (signal = "SIGTERM") => {
        child.kill(signal);
        await exited;
      };
      servers.push({ url, process: child, logs, stop });
      return servers.at(-1)!;
    }
    throw new Error(`The server did not start: ${logs()}`);
  };

  async function remove(): Promise<void> {
    await Promise.all(servers.map((server) => server.stop("SIGKILL")));
    rmSync(scratch, { recursive: true, force: true });
  }
  return { dataDir, env, run, serve, remove };
}
