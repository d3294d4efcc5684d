import { challengeSchema } from "@outfit-rating/contract";
import { localDay, nextMidnight } from "../calendar";
import { replies, zoneOf, type Api } from "../http/api";
import type { Services } from "../services";
import { themeOf } from "./themes";

export function challengeRoutes(api: Api, services: Services): void {
  api.get(
    "/challenge/today",
    { schema: { summary: "Read today's challenge", response: replies(challengeSchema) } },
    async (request) => {
      const now = services.now();
      const zone = zoneOf(request);
      const id = localDay(now, zone);
      return {
        id,
        ...themeOf(id),
        endsAt: nextMidnight(now, zone).toISOString(),
        completed: request.user.tally.lastChallengePassed === id,
      };
    },
  );
}
