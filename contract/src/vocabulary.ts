export const OCCASIONS = ["everyday", "date", "work", "travel", "party", "formal"] as const;
export const VOICES = ["supportive", "balanced", "brutal"] as const;
export const CATEGORIES = ["color", "fit", "occasion", "accessories"] as const;
export const SLOTS = ["outer", "top", "bottom", "shoes", "extra"] as const;

export type Occasion = (typeof OCCASIONS)[number];
export type Voice = (typeof VOICES)[number];
export type Category = (typeof CATEGORIES)[number];
export type Slot = (typeof SLOTS)[number];

export const OCCASION_LABELS: Record<Occasion, string> = {
  everyday: "Everyday",
  date: "Date",
  work: "Work",
  travel: "Travel",
  party: "Party",
  formal: "Formal",
};

export const VOICE_LABELS: Record<Voice, string> = {
  supportive: "Supportive",
  balanced: "Balanced",
  brutal: "Brutally honest",
};

export const CATEGORY_LABELS: Record<Category, string> = {
  color: "Color",
  fit: "Fit",
  occasion: "Occasion",
  accessories: "Accessories",
};
