import type { NextConfig } from "next";

// Next replaces PORT with its own.
const BACKEND = `http://127.0.0.1:${process.env.BACKEND_PORT}`;

/** Under `npm run dev` too, the console finds the backend at its own origin. */
const DEVELOPMENT: NextConfig = {
  skipTrailingSlashRedirect: true,
  rewrites: async () => [
    { source: "/api/:path*", destination: `${BACKEND}/api/:path*`, basePath: false },
  ],
};

const config: NextConfig = {
  ...(process.env.NODE_ENV === "development" ? DEVELOPMENT : { output: "export" }),
  basePath: "/admin",
  trailingSlash: true,
  agentRules: false,
  experimental: { agentUpgrade: false },
  transpilePackages: ["@wrs/api-client", "@wrs/rules", "@wrs/schemas"],
  // `npm start` waits for this build, and `typecheck` runs tsc on its own.
  typescript: { ignoreBuildErrors: true },
};

export default config;
