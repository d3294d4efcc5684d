export const APP_NAME = "Outfit Rating";

/** The first `scheme` in app.json. */
export const APP_SCHEME = "outfitrating";

/** The app's mark, as an SVG path to stroke 4 wide, centered in a square of 64 around the origin. */
export const HANGER_PATH =
  "M-5.5-11.5A5.5 5.5 0 1 1 2.6-6.6Q0-5.2 0-1.5L18.5 10.5Q21.5 14.5 16.5 14.5H-16.5Q-21.5 14.5-18.5 10.5L0-1.5";
