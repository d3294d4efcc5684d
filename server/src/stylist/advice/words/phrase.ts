import type { Voice } from "@outfit-rating/contract";

/** The ways that each voice says one thing. docs/advice.md lists the placeholders. */
export type Phrase = Record<Voice, readonly string[]>;

/** A finding also has a gist: the clause that gives a category's comment its reason. */
export type FindingPhrase = Phrase & { gist: string };
