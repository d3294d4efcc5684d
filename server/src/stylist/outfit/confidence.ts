/** How likely a thing must be before it is said. Chosen by cross-validation on the training photos. */
export const SURE_OF = {
  part: 0.75,
  /** That a half of the wearer is covered by one part or another. */
  covering: 0.45,
  extra: 0.62,
  /** Each detail's chance counts its look-alikes, and the doubt that the piece is worn at all. */
  type: 0.73,
  color: 0.72,
  surface: 0.75,
  trim: 0.85,
  wear: 0.71,
  family: 0.72,
  /** That something is not there: no belt, no pattern. */
  absence: 0.8,
  /** That a piece or a detail can carry a point, ahead of points that rest on less. */
  premise: 0.85,
  hero: 0.45,
  dressCode: 0.6,
  flaw: 0.4,
};
