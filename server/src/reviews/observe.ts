import { and, eq, sql } from "drizzle-orm";
import type { FastifyReply } from "fastify";
import { photos, type PhotoRow } from "../db/schema";
import { workSignal } from "../http/workSignal";
import { findPhoto, readPhoto } from "../media/photos";
import type { Services } from "../services";
import { observationSchema, type Observation } from "../stylist/observation";
import { withOneRetry } from "./retry";

/** Who waits for a look at a photo, and the signal that ends the wait. */
export type Asker = { userId: string; signal: AbortSignal };

export const askerOf = ({ deadlineMs }: Services, reply: FastifyReply): Asker => ({
  userId: reply.request.user.id,
  signal: workSignal(reply, deadlineMs),
});

/** Only the user's own uploads count, so a quick answer tells nobody what someone else has sent. */
async function seenBefore(
  { db, stylist }: Services,
  userId: string,
  { digest }: PhotoRow,
): Promise<Observation | undefined> {
  const [twin] = await db
    .select({ observation: photos.observation })
    .from(photos)
    .where(
      and(
        eq(photos.userId, userId),
        eq(photos.digest, digest),
        eq(sql`${photos.observation} ->> 'models'`, stylist.models),
      ),
    )
    .limit(1);
  return observationSchema.safeParse(twin?.observation).data;
}

async function look(services: Services, photo: PhotoRow, signal: AbortSignal): Promise<Observation> {
  const { enqueue, stylist } = services;
  const jpeg = await readPhoto(services, photo.id);
  return withOneRetry(async () => observationSchema.parse(await enqueue(() => stylist.observe(jpeg), signal)));
}

/** What the current models see in a photo. They look once, and later requests start from what they saw. */
export async function observePhoto(
  services: Services,
  { userId, signal }: Asker,
  photoId: string,
): Promise<Observation> {
  const { db } = services;
  const photo = await findPhoto(db, userId, photoId);
  const observation = (await seenBefore(services, userId, photo)) ?? (await look(services, photo, signal));
  // A photo deleted meanwhile has no owner, and must not get back what was seen in it.
  await db
    .update(photos)
    .set({ observation })
    .where(and(eq(photos.id, photo.id), eq(photos.userId, userId)));
  return observation;
}
