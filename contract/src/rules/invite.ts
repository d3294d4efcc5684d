import { z } from "zod";
import { occasionSchema, scoreSchema, typedChoice } from "../schemas/primitives";
import { OCCASION_LABELS } from "../vocabulary";

// Chat apps and people mangle links, so a part that cannot be read is dropped and the rest still counts.
export const inviteSchema = z.object({
  /** Kept even when it cannot be a code, so that the app can say what is wrong with it. */
  code: z.string().trim().toUpperCase().min(1).max(64).optional().catch(undefined),
  score: z
    .union([z.number(), z.string().trim().regex(/^\d+$/).transform(Number)])
    .pipe(scoreSchema)
    .optional()
    .catch(undefined),
  occasion: typedChoice(occasionSchema).optional().catch(undefined),
});

/** What a shared link carries to a friend. */
export type Invite = z.infer<typeof inviteSchema>;

function toSearch(values: Record<string, string | number | undefined>): string {
  const given = Object.entries(values).flatMap(([name, value]) => (value === undefined ? [] : [[name, String(value)]]));
  return given.length > 0 ? `?${new URLSearchParams(given)}` : "";
}

/** The invite page, on the server at `serverUrl`. */
export const invitePageUrl = (serverUrl: string, { code, score, occasion }: Invite): string =>
  `${serverUrl}/i${code ? `/${encodeURIComponent(code)}` : ""}${toSearch({ score, occasion })}`;

/** The query with which the invite page opens the app. `invite` is always there, and empty without a code. */
export const inviteSearch = ({ code = "", score, occasion }: Invite): string =>
  toSearch({ invite: code, score, occasion });

/** The invite in an address that opened the app, if it has one. */
export function inviteIn(url: string): Invite | undefined {
  const { invite, ...rest } = Object.fromEntries(new URLSearchParams(/\?[^#]*/.exec(url)?.[0]));
  return invite === undefined ? undefined : inviteSchema.parse({ ...rest, code: invite });
}

/** Such as "84 for Date". */
export const scoreToBeat = ({ score, occasion }: Invite): string | undefined =>
  score === undefined ? undefined : `${score}${occasion ? ` for ${OCCASION_LABELS[occasion]}` : ""}`;
