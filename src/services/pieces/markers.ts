export type Spot = { x: number; y: number };
export type Circle = Spot & { radius: number };

/** Half of what a dot covers, with a little air. */
export const MARKER_RADIUS = 13;

const STEP = 4;
const TURNS = 16;

const distance = (a: Spot, b: Spot): number => Math.hypot(a.x - b.x, a.y - b.y);

/** `anchor` itself, then the spots around it, nearest first. */
function* outwardFrom(anchor: Spot, reach: number): Generator<Spot> {
  yield anchor;
  for (let radius = STEP; radius <= reach; radius += STEP) {
    for (let turn = 0; turn < TURNS; turn++) {
      const angle = (2 * Math.PI * turn) / TURNS;
      yield { x: anchor.x + radius * Math.cos(angle), y: anchor.y + radius * Math.sin(angle) };
    }
  }
}

/** Moves each dot as little as it takes to lie in the frame, clear of the dots before it and of `obstacles`. */
export function spreadMarkers(anchors: Spot[], frame: { width: number; height: number }, obstacles: Circle[]): Spot[] {
  const taken = [...obstacles];
  const isFree = (spot: Spot): boolean =>
    Math.min(spot.x, spot.y, frame.width - spot.x, frame.height - spot.y) >= MARKER_RADIUS &&
    taken.every((circle) => distance(spot, circle) >= circle.radius + MARKER_RADIUS);

  return anchors.map((anchor) => {
    for (const spot of outwardFrom(anchor, Math.hypot(frame.width, frame.height))) {
      if (!isFree(spot)) continue;
      taken.push({ ...spot, radius: MARKER_RADIUS });
      return spot;
    }
    return anchor;
  });
}
