// npm runs this before packing and when it installs from a git URL, so both carry the built product.
import { execSync } from "node:child_process";

// pnpm runs it too, in the middle of the install that the build itself starts.
if (!process.env.npm_config_user_agent?.startsWith("pnpm"))
  execSync("npm run build", { stdio: ["ignore", 2, 2] });
