import { getRequestListener } from "@hono/node-server";
import { listen } from "@/commands/listen";

/** A stand-in for an outside service, on a free loopback port. */
export async function startLoopback(answer: (request: Request) => Response | Promise<Response>) {
  const listener = await listen("127.0.0.1", 0);
  listener.answerWith(getRequestListener(answer, { overrideGlobalObjects: false }));
  return { url: `http://127.0.0.1:${listener.port}`, stop: listener.close };
}
