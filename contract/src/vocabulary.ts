export const OCCASIONS = ["everyday", "date", "work", "travel", "party", "formal"] as const;
export const PLANS = ["coffee", "dinner", "interview", "long-flight", "wedding", "black-tie"] as const;
export const VOICES = ["supportive", "balanced", "brutal"] as const;
export const CATEGORIES = ["color", "fit", "occasion", "accessories"] as const;
export const SLOTS = ["outer", "top", "bottom", "shoes", "extra"] as const;

export type Occasion = (typeof OCCASIONS)[number];
export type Plan = (typeof PLANS)[number];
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

/** A plan narrows one occasion. */
export const PLAN_OCCASIONS: Record<Plan, Occasion> = {
  coffee: "date",
  dinner: "date",
  interview: "work",
  "long-flight": "travel",
  wedding: "formal",
  "black-tie": "formal",
};

export const PLAN_LABELS: Record<Plan, string> = {
  coffee: "Coffee",
  dinner: "Dinner",
  interview: "Interview",
  "long-flight": "Long flight",
  wedding: "Wedding guest",
  "black-tie": "Black tie",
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
