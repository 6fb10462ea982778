import { OpenAPIHono } from "@hono/zod-openapi";
import { API_PREFIX } from "@wrs/schemas/endpoint";
import { answerErrors } from "@/middleware/errors.middleware";
import { logRequests } from "@/middleware/request-log.middleware";
import { ROUTES } from "@/routes";
import { createRouter } from "@/routes/router";
import { siteRoutes } from "@/routes/site.routes";
import type { Services } from "@/services";

export function assembleApp(services: Services): OpenAPIHono {
  const app = new OpenAPIHono();
  app.onError(answerErrors(services.log));
  app.use(logRequests(services.log));

  const router = createRouter(app, services);
  for (const mount of ROUTES) mount(router);

  let document: object | undefined;
  app.openAPIRegistry.registerComponent("securitySchemes", "session", {
    type: "http",
    scheme: "bearer",
  });
  app.get(`${API_PREFIX}/openapi.json`, (c) => {
    document ??= app.getOpenAPI31Document({
      openapi: "3.1.0",
      info: { title: "Wine Review Scanner", version: "1" },
    });
    return c.json(document);
  });
  siteRoutes(router);
  return app;
}
