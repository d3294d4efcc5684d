import type { Socket } from "node:net";
import type { Api } from "./api";

/** Lets a shutdown end with its last reply. Node closes idle connections, but would wait on these two kinds. */
export function drainOnClose(api: Api): void {
  // Those opened ahead of need, as browsers and proxies do.
  const sockets = new Set<Socket>();
  api.server.on("connection", (socket) => sockets.add(socket.once("close", () => sockets.delete(socket))));
  api.addHook("preClose", async () => {
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  });
  // Those kept alive after a reply that was under way.
  api.addHook("onSend", async (_request, reply) => {
    if (!api.server.listening) reply.header("connection", "close");
  });
}
