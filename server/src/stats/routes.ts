import { statsSchema, summarizeTally } from "@outfit-rating/contract";
import { desc, eq } from "drizzle-orm";
import { localDay } from "../calendar";
import { checks } from "../db/schema";
import { replies, zoneOf, type Api } from "../http/api";
import type { Services } from "../services";

const TREND_LENGTH = 60;

export function statsRoutes(api: Api, { db, now }: Services): void {
  api.get(
    "/me/stats",
    { schema: { summary: "Read averages, streaks and badges", response: replies(statsSchema) } },
    async (request) => {
      const latest = await db
        .select({ createdAt: checks.createdAt, score: checks.totalScore })
        .from(checks)
        .where(eq(checks.userId, request.user.id))
        .orderBy(desc(checks.createdAt), desc(checks.id))
        .limit(TREND_LENGTH);
      return {
        ...summarizeTally(request.user.tally, localDay(now(), zoneOf(request))),
        trend: latest.reverse().map(({ createdAt, score }) => ({ createdAt: createdAt.toISOString(), score })),
      };
    },
  );
}
