import type { MiddlewareHandler } from "hono";
import { secureHeaders } from "hono/secure-headers";

export function pageHeaders(scriptSrc: string[] = []): MiddlewareHandler {
  return secureHeaders({
    // The sign-in window answers through its opener.
    crossOriginOpenerPolicy: false,
    xFrameOptions: "DENY",
    permissionsPolicy: { camera: ["self"], geolocation: ["self"], microphone: [] },
    contentSecurityPolicy: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'", ...scriptSrc],
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", "data:", "blob:"],
      connectSrc: ["'self'", "data:", "blob:"],
      mediaSrc: ["'self'", "blob:", "https:", "http:"],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  });
}
