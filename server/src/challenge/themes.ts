import type { Challenge, Occasion } from "@outfit-rating/contract";

type Theme = Pick<Challenge, "theme" | "description" | "occasion">;

const theme = (name: string, description: string, occasion: Occasion | null = null): Theme => ({
  theme: name,
  description,
  occasion,
});

/** Each can be worn by anyone, from clothes that they already own. */
const THEMES: readonly Theme[] = [
  theme("Monochrome", "Wear one color from head to toe, in as many shades as you like."),
  theme("Desk to Dinner", "Build one look that works at nine and still works at seven.", "work"),
  theme("Back of the Closet", "Wear something that you haven't touched in months."),
  theme("One Bright Thing", "Keep it all neutral, then let a single piece speak up."),
  theme("Window Seat", "Dress for a long trip, and still look ready on arrival.", "travel"),
  theme("Texture Mix", "Put something smooth next to something rough or knitted."),
  theme("Weekend Best", "Make your most relaxed clothes look planned.", "everyday"),
  theme("Earth Tones", "Reach for brown, olive, rust, sand or cream."),
  theme("Third Piece", "Finish a top and a bottom with one more layer or accessory."),
  theme("Table for Two", "Dress for a dinner that you've been looking forward to.", "date"),
  theme("Black and White", "Two colors only. Let the shapes do the work."),
  theme("Shoes First", "Pick your shoes, then build the outfit up from them."),
  theme("After Dark", "Put together your best look for a night out.", "party"),
  theme("Out of the Blue", "Wear blue, anywhere from sky to navy."),
  theme("Old Favorite", "Style your most-worn piece in a way that you never have."),
  theme("Guest of Honor", "Wear the dressiest outfit that you own.", "formal"),
  theme("Pattern Play", "Give one pattern the lead and keep the rest quiet."),
  theme("Less Is More", "Use as few pieces and colors as you can."),
  theme("Big Meeting", "Dress for the day that you present your best idea.", "work"),
  theme("Color Echo", "Repeat one color in two places, such as shoes and top."),
  theme("Loose and Lean", "Pair one roomy piece with one that's cut close."),
  theme("City Walk", "Look good for ten thousand steps in a new town.", "travel"),
  theme("Light Touch", "Wear the palest colors in your closet."),
  theme("High and Low", "Mix your smartest piece with your most casual one."),
  theme("Coffee for Two", "Keep it easy, with one detail that shows you tried.", "date"),
  theme("Warm Front", "Work in some red, orange, yellow or pink."),
  theme("Tuck and Roll", "Change an outfit's shape with a tuck, a cuff or a rolled sleeve."),
  theme("Errand Run", "Be quick and comfortable, and glad to bump into anyone.", "everyday"),
  theme("Deep Shades", "Go dark without relying on black."),
  theme("Small Details", "Let one accessory set the tone for everything else."),
  theme("Dance Floor", "Wear something festive that you can move in.", "party"),
  theme("Opposites Attract", "Pair a warm color with a cool one."),
  theme("Throwback", "Borrow the mood of a decade that you love."),
  theme("Opening Night", "Dress for good seats at the theater.", "formal"),
  theme("Your Signature", "Wear the outfit that your friends would say is most you."),
];

/** Everyone gets the same theme on the same date. */
export const themeOf = (day: string): Theme => THEMES[(Date.parse(day) / 86_400_000) % THEMES.length] as Theme;
