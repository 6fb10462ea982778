import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { COLOUR_VARIABLES } from "@wrs/rules/look/colour-variables";
import { expect, test } from "vitest";

const ROOT = fileURLToPath(new URL("../..", import.meta.url));
const WRITTEN_COLOUR =
  /#([\da-f]{3,4}){1,2}\b(?!\()|\b(rgba?|hsla?|oklch)\(|(color|background|fill|stroke)[:=] ?"?(white|black|gr[ae]y|red|green|blue)\b/gi;
const COMMENT = /^\s*(\/\/|\/?\*\W).*$/gm;
/** These draw or read pictures, or are tests. */
const EXEMPT = /label-art|vision|outside.photos|tests/;

const read = (file: string) => readFileSync(join(ROOT, file), "utf8");
const sources = ["apps/backend/src", "apps/mobile/src", "apps/mobile/public", "apps/web/src"]
  .flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true }).map((name) => `${folder}/${name}`),
  )
  .concat("apps/mobile/app.config.ts")
  .filter((file) => /\.(tsx?|css|html)$/.test(file) && !EXEMPT.test(file));

test("no colour is written outside colours.json", () => {
  const strays = sources.flatMap((file) =>
    [...read(file).replace(COMMENT, "").matchAll(WRITTEN_COLOUR)].map(
      ([found]) => `${file}: ${found}`,
    ),
  );
  expect(strays).toEqual([]);
});

test.each([
  ["LOOK.md", /#[\dA-F]{6}/g, ";"],
  ["apps/web/src/app/globals.css", /(?<=var\()[\w-]+/g, ":"],
  ["apps/backend/src/pages/account-page.ts", /(?<=var\()[\w-]+/g, ":"],
])("%s names only colours that exist", (file, pattern, ending) => {
  const named = read(file).match(pattern)!;
  expect(named.filter((name) => !COLOUR_VARIABLES.includes(name + ending))).toEqual([]);
});
