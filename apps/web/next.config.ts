import type { NextConfig } from "next";

const config: NextConfig = {
  output: "export",
  basePath: "/admin",
  trailingSlash: true,
  agentRules: false,
  transpilePackages: ["@wrs/api-client", "@wrs/rules", "@wrs/schemas"],
  // `npm start` waits for this build, and `typecheck` runs tsc on its own.
  typescript: { ignoreBuildErrors: true },
};

export default config;
