import { authOf } from "@/auth/better-auth";
import type { Feature } from "./feature";

export const accountsFeature: Feature = {
  routes: [
    ({ app, services }) => app.all("/api/auth/*", (c) => authOf(services).handler(c.req.raw)),
  ],
};
