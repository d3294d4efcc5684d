import { BADGE_CODES, type Challenge, type Check, type Stats, type User } from "@outfit-rating/contract";
import { v4 as uuid } from "uuid";

export const cannedUser = (changes: Partial<User> = {}): User => ({
  id: "user-1",
  email: "first@example.com",
  displayName: null,
  defaultVoice: "balanced",
  reminderTime: null,
  onboarded: true,
  isPremium: false,
  checksLeft: 3,
  bonusChecks: 0,
  referralCode: "K7M2QX9P",
  referredBy: null,
  invitesCounted: 0,
  createdAt: new Date().toISOString(),
  ...changes,
});

export function cannedCheck(changes: Partial<Check> = {}): Check {
  const { id = uuid(), imageUrl = `/media/${id}` } = changes;
  return {
    id,
    status: "complete",
    imageUrl,
    thumbnailUrl: `${imageUrl}/thumbnail`,
    imageWidth: 960,
    imageHeight: 1280,
    corrections: [],
    declined: [],
    before: null,
    challengeId: null,
    challengePassed: false,
    favorite: false,
    createdAt: new Date().toISOString(),
    occasion: "work",
    plan: null,
    voice: "balanced",
    totalScore: 78,
    style: "classic",
    firstChange: "shoes",
    verdict: "The navy blazer carries this to the office.",
    categories: [
      { category: "color", score: 70, comment: "Navy and white stay in one family." },
      { category: "fit", score: 80, comment: "The blazer gives a clean line." },
      { category: "occasion", score: 90, comment: "The blazer sets the dress code." },
      { category: "accessories", score: 60, comment: "Nothing finishes the look yet." },
    ],
    feedback: [
      { kind: "strength", text: "The navy blazer adds structure.", order: 0, pieceIds: ["outer"] },
      { kind: "weakness", text: "The white sneakers read as weekend.", order: 0, pieceIds: ["shoes"] },
      {
        kind: "suggestion",
        text: "Swap the sneakers for loafers.",
        order: 0,
        pieceIds: ["shoes"],
        effort: "swap",
        change: { pieceId: "shoes", details: { type: "loafers", color: "brown" } },
        gain: 6,
      },
      {
        kind: "suggestion",
        text: "Button the navy blazer.",
        order: 1,
        pieceIds: ["outer"],
        effort: "now",
        change: { pieceId: "outer", details: { worn: "closed" } },
        gain: 2,
      },
    ],
    pieces: [
      {
        id: "outer",
        slot: "outer",
        kind: "blazer",
        name: "navy blazer",
        details: { part: "outer", type: "blazer", color: "navy", worn: "open" },
        guesses: { type: ["blazer", "overcoat"], color: ["navy", "black"] },
        hex: "#1f2a44",
        box: [0.3, 0.2, 0.4, 0.35],
        anchor: [0.38, 0.35],
      },
      {
        id: "shoes",
        slot: "shoes",
        kind: "sneakers",
        name: "white sneakers",
        details: { part: "shoes", type: "sneakers", color: "white" },
        guesses: { type: ["sneakers", "runners"], color: ["white", "cream"] },
        hex: "#ecebe6",
        box: [0.38, 0.88, 0.24, 0.08],
        anchor: [0.44, 0.92],
      },
    ],
    palette: [
      { name: "navy", hex: "#1f2a44" },
      { name: "white", hex: "#ecebe6" },
    ],
    occasionTotals: { everyday: 76, date: 74, work: 78, travel: 70, party: 66, formal: 58 },
    headBox: [0.42, 0.03, 0.16, 0.14],
    framingNote: null,
    ...changes,
  };
}

export const cannedStats = (changes: Partial<Stats> = {}): Stats => ({
  checkCount: 0,
  averageScore: null,
  categoryAverages: null,
  currentStreak: 0,
  longestStreak: 0,
  lastCheckDay: null,
  trend: [],
  badges: BADGE_CODES.map((code) => ({ code, earnedAt: null })),
  ...changes,
});

export const cannedChallenge = (changes: Partial<Challenge> = {}): Challenge => ({
  id: new Date().toISOString().slice(0, 10),
  theme: "Monochrome",
  description: "Wear one color from head to toe.",
  occasion: null,
  endsAt: new Date(Date.now() + 3_600_000).toISOString(),
  completed: false,
  ...changes,
});
