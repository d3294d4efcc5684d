import { resolve } from "node:path";
import serveStatic from "@fastify/static";
import type { Api } from "../http/api";
import { ApiError } from "../http/errors";

/** Where the export puts the files whose names carry a hash of their content. */
const HASHED_FILES = /^\/(assets|_expo)\//;

/** Serves the web build, if any, with its page for every address that a browser opens. Anything else is a 404. */
export function serveWeb(api: Api, webDir: string | undefined): void {
  if (webDir) {
    api.register(serveStatic, { root: resolve(webDir), cacheControl: false });
    api.addHook("onSend", async (request, reply) => {
      const isHashedFile = HASHED_FILES.test(request.url) && !request.is404 && reply.statusCode < 400;
      if (isHashedFile) reply.header("cache-control", "public, max-age=31536000, immutable");
    });
  }
  api.setNotFoundHandler(async (request, reply) => {
    if (webDir && request.method === "GET" && request.headers.accept?.includes("text/html")) {
      return reply.sendFile("index.html");
    }
    throw new ApiError(404, "not_found", "There is no such route. They are listed at /openapi.json.");
  });
}
