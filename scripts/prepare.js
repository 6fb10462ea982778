// npm runs this before packing and when it installs from a git URL, so both carry the built product.
import { execSync } from "node:child_process";
import { copyFileSync, lstatSync, mkdirSync, rmSync, unlinkSync } from "node:fs";
import { join } from "node:path";

// pnpm runs it too, in the middle of the install that the build itself starts.
if (process.env.npm_config_user_agent?.startsWith("pnpm")) process.exit();

const env = { ...process.env, npm_config_global: "false", npm_config_location: "project" };
const npm = (args, cwd) => execSync(`npm ${args}`, { cwd, env, stdio: ["ignore", 2, 2] });

// To prepare a git URL under -g, npm links its temporary clone over the folder that it is filling,
// and so would leave a dead link. The folder and its packages are put back.
const underGlobalGitInstall = process.env._PACOTE_NO_PREPARE_ && process.env.npm_config_global;
const home =
  underGlobalGitInstall &&
  join(execSync("npm root --global", { encoding: "utf8" }).trim(), process.env.npm_package_name);
const displaced = home && lstatSync(home, { throwIfNoEntry: false })?.isSymbolicLink();

if (displaced) {
  unlinkSync(home);
  mkdirSync(home, { recursive: true });
}
npm("run build");
if (displaced) {
  rmSync(join(home, "node_modules"), { recursive: true, force: true });
  copyFileSync("package.json", join(home, "package.json"));
  npm("install --omit=dev --include=optional --ignore-scripts --no-package-lock --prefix .", home);
}
