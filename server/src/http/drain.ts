import type { ServerResponse } from "node:http";
import type { Socket } from "node:net";
import { CHECK_TIMEOUT_MS } from "@outfit-rating/contract";
import type { Api } from "./api";

/** How long a stopping server waits for a client to finish sending or reading. */
const PATIENCE_MS = 3000;
/** Leaves time to close the database before the process is ended. */
const LAST_CALL_MS = CHECK_TIMEOUT_MS - 2000;

/** Lets a shutdown end with its last reply. Node closes idle connections, but would wait on any other forever. */
export function drainOnClose(api: Api): void {
  const latestReplies = new Map<Socket, ServerResponse | null>();
  api.server.on("connection", (socket) => {
    latestReplies.set(socket, null);
    socket.once("close", () => latestReplies.delete(socket));
  });
  api.server.on("request", ({ socket }, reply) => latestReplies.set(socket, reply));

  function dropAllButThoseOwedAReply(): void {
    for (const [socket, reply] of latestReplies) if (!reply?.req.complete || reply.headersSent) socket.destroy();
  }

  api.addHook("preClose", async () => {
    // Browsers and proxies open these ahead of need.
    for (const socket of latestReplies.keys()) if (socket.bytesRead === 0) socket.destroy();
    const timers = [
      setInterval(dropAllButThoseOwedAReply, PATIENCE_MS).unref(),
      setTimeout(() => api.server.closeAllConnections(), LAST_CALL_MS).unref(),
    ];
    api.server.once("close", () => timers.forEach(clearTimeout));
  });
  // A connection would otherwise be kept alive after a reply that was under way.
  api.addHook("onSend", async (_request, reply) => {
    if (!api.server.listening) reply.header("connection", "close");
  });
}
