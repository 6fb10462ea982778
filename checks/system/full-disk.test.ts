import { execFileSync, spawnSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { existsSync, readdirSync, writeFileSync } from "node:fs";
import { unwrap } from "@wrs/api-client/outcome";
import { sidewaysPhotoForm } from "@wrs/backend/tests/helpers/cellar";
import { addEntryPhotoEndpoint, editEntryEndpoint } from "@wrs/schemas/cellar";
import { changesEndpoint } from "@wrs/schemas/changes";
import {
  importRunEndpoint,
  startImportEndpoint,
  uploadImportFileEndpoint,
} from "@wrs/schemas/imports";
import { searchEndpoint } from "@wrs/schemas/search";
import { expect, test } from "vitest";
import { CLI } from "../support/built-server";
import {
  formOf,
  install,
  onPostgres,
  PATIENTLY,
  postAuth,
  query,
  sampleWine,
  signUpEditor,
} from "./helpers";

// A limit on the size of files stands in for the disk, since only root can mount a small one.
const canLimitFiles = !onPostgres && spawnSync("prlimit", ["--version"]).status === 0;
const FULL = "The server's disk is full, so nothing was saved.";
const TARGET = { kind: "prices", retailer: "bcliquor" };
const PRICES = [
  "sku,name,price,style",
  ...Array.from({ length: 3000 }, (_, row) => `${row},Overflow ${row},19.99,red`),
].join("\n");

test.runIf(canLimitFiles)(
  "on a full disk writes are refused, reads go on, and all works again with no restart",
  async () => {
    const installation = await install();
    const server = await installation.serve("--samples");
    const limitFiles = (bytes) =>
      execFileSync("prlimit", [`--pid=${server.process.pid}`, `--fsize=${bytes}:`]);
    const { call, email, password } = await signUpEditor(installation, server);
    const wine = await sampleWine(server);
    const params = { id: randomUUID() };
    const note = (notes) => call(editEntryEndpoint, { params, body: { wineId: wine.id, notes } });
    const entries = async () =>
      unwrap(await call(changesEndpoint, { query: { since: 0 } })).entries;
    const photo = await sidewaysPhotoForm();
    const upload = () =>
      call(uploadImportFileEndpoint, { query: TARGET, form: formOf("file", PRICES) });
    const { fileId } = unwrap(await upload());
    const writes = [
      () => note("after"),
      () => call(addEntryPhotoEndpoint, { params, form: photo }),
      upload,
      () =>
        call(startImportEndpoint, {
          body: { ...TARGET, fileId, asOf: "2026-01-05", dryRun: false },
        }),
    ];
    unwrap(await note("before"));

    limitFiles(1);
    for (const write of writes)
      expect((await write()).error).toEqual({ code: "storage_full", message: FULL });
    expect((await postAuth(server, "sign-in/email", { email, password })).status).toBe(507);
    // Enough to make the log write a batch.
    for (let scans = 0; scans < 60; scans++) expect(await sampleWine(server)).toEqual(wine);
    expect(unwrap(await call(searchEndpoint, { query })).items).toHaveLength(30);
    expect(await entries()).toMatchObject([{ notes: "before", photoKeys: [] }]);

    limitFiles("unlimited");
    let run;
    for (const write of writes) run = unwrap(await write());
    await expect
      .poll(async () => (await call(importRunEndpoint, { params: run })).data, PATIENTLY)
      .toMatchObject({ state: "done", summary: { created: 3000 } });
    expect(await entries()).toMatchObject([{ notes: "after", photoKeys: [expect.any(String)] }]);
    await expect
      .poll(server.logs, PATIENTLY)
      .toContain(importRunEndpoint.path.replace("{id}", ":id"));
    const files = readdirSync(installation.dataDir, { recursive: true });
    expect(files.filter((name) => name.endsWith(".part"))).toEqual([]);
  },
);

test.runIf(canLimitFiles)(
  "an import, a backup or a restore that fills the disk says so and leaves nothing half done",
  async () => {
    const { dataDir, env, run } = await install();
    const [file, backup] = [`${dataDir}.csv`, `${dataDir}-backup`];
    const importing = ["import", "prices", file, "--retailer=bcliquor", "--as-of=2026-01-05"];
    const expectRefused = (...args) =>
      expect(
        spawnSync("prlimit", ["--fsize=300000", process.execPath, CLI, ...args], {
          env,
          encoding: "utf8",
        }),
      ).toMatchObject({ status: 1, stderr: expect.stringContaining(FULL) });
    const report = async (...more) =>
      JSON.parse((await run(...importing, "--json", ...more)).stdout);
    writeFileSync(file, PRICES);
    await report("--dry-run");

    expectRefused(...importing);
    expect(await report()).toMatchObject({ created: 3000 });

    expectRefused("backup", backup);
    expect(existsSync(backup)).toBe(false);
    expect(await run("backup", backup)).toMatchObject({ status: 0 });

    expectRefused("restore", backup);
    expect(await report()).toMatchObject({ unchanged: 3000 });
  },
);
