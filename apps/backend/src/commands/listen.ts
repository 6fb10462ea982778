import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo, Socket } from "node:net";
import { Problem } from "@/utils/problem";

export interface Listener {
  port: number;
  /** Requests that arrive before this is called wait for it. */
  answerWith: (handle: RequestListener) => void;
  /** Lets requests under way finish. */
  close: () => Promise<void>;
}

const DRAIN_MS = 10_000;
/** Longer than a proxy keeps an idle connection, or it would send a request down one that we are closing. */
const KEEP_ALIVE_MS = 125_000;

/** Takes the port before anything is written, so that a busy one leaves no trace. */
export async function listen(host: string, port: number): Promise<Listener> {
  let answerWith!: Listener["answerWith"];
  const handler = new Promise<RequestListener>((resolve) => (answerWith = resolve));
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS },
    (request, response) => void handler.then((handle) => handle(request, response)),
  );
  const sockets = new Set<Socket>();
  server.on("connection", (socket) =>
    sockets.add(socket.once("close", () => sockets.delete(socket))),
  );
  await once(server.listen(port, host), "listening").catch(({ code }: NodeJS.ErrnoException) => {
    const reason =
      code === "EADDRINUSE"
        ? "is in use. Stop what uses it, or set PORT"
        : "can't be listened on. Check HOST and PORT";
    throw new Problem("unavailable", `Port ${port} of ${host} ${reason}.`);
  });
  return {
    port: (server.address() as AddressInfo).port,
    answerWith,
    async close() {
      // A browser connects before it has anything to ask, and Node doesn't count that as idle.
      for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      await new Promise((resolve) => server.close(resolve));
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
