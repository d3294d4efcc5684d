export type ColorFamily =
  | "black"
  | "gray"
  | "white"
  | "beige"
  | "brown"
  | "navy"
  | "olive"
  | "red"
  | "pink"
  | "orange"
  | "yellow"
  | "green"
  | "blue"
  | "purple";

type Range = readonly [from: number, below: number];

/** A box in CIE LCh (D65). A missing side is unbounded, and a hue range may wrap past 360. */
export type ColorRegion = { name: string; family: ColorFamily; l?: Range; c?: Range; h?: Range };

const SKYLIGHT: Range = [272, 335];
const WARMS: Range = [45, 118];

/**
 * The first region that holds a color names it. The bounds fit cloth as photographed, which is duller and darker
 * than a swatch: skylight tints black, gray and white blue, so they reach furthest on the blue side.
 */
export const COLOR_REGIONS: readonly ColorRegion[] = [
  { name: "navy", family: "navy", l: [0, 15], c: [6, 34], h: [230, 282] },
  { name: "navy", family: "navy", l: [0, 15], c: [8.6, 34], h: [282, 298] },
  { name: "black", family: "black", l: [0, 26], c: [0, 6] },
  { name: "stone", family: "beige", l: [54, 77], c: [2.8, 5.5], h: [28, 105] },
  { name: "black", family: "black", l: [0, 26], c: [0, 10], h: [255, 345] },
  { name: "black", family: "black", l: [0, 18], c: [0, 8] },
  { name: "black", family: "black", l: [0, 6], c: [0, 11] },
  { name: "charcoal", family: "gray", l: [26, 38], c: [0, 6] },
  { name: "charcoal", family: "gray", l: [26, 38], c: [0, 11.5], h: SKYLIGHT },
  { name: "gray", family: "gray", l: [38, 62], c: [0, 6.5] },
  { name: "gray", family: "gray", l: [38, 62], c: [0, 11.5], h: SKYLIGHT },
  { name: "cream", family: "white", l: [79, 101], c: [7, 22], h: [62, 104] },
  { name: "beige", family: "beige", l: [62, 79], c: [5, 12], h: [28, 100] },
  { name: "white", family: "white", l: [77, 101], c: [0, 7] },
  { name: "white", family: "white", l: [73, 101], c: [3, 15], h: [279, 306] },
  { name: "light gray", family: "gray", l: [62, 77], c: [0, 6.5] },
  { name: "light gray", family: "gray", l: [62, 77], c: [0, 11.5], h: SKYLIGHT },

  { name: "teal", family: "green", l: [0, 55], c: [15, 200], h: [190, 250] },
  { name: "navy", family: "navy", l: [0, 28], c: [0, 34], h: [235, 308] },
  { name: "cobalt", family: "blue", l: [0, 52], c: [42, 200], h: [260, 308] },
  { name: "light blue", family: "blue", l: [62, 101], h: [215, 295] },
  { name: "lavender", family: "purple", l: [60, 101], h: [295, 330] },
  { name: "blue", family: "blue", h: [240, 302] },
  { name: "plum", family: "purple", l: [0, 30], h: [315, 345] },
  { name: "magenta", family: "pink", l: [35, 62], c: [45, 200], h: [325, 345] },
  { name: "purple", family: "purple", l: [0, 60], h: [302, 338] },

  { name: "mint", family: "green", l: [70, 101], c: [0, 30], h: [135, 200] },
  { name: "turquoise", family: "blue", l: [55, 101], h: [185, 240] },
  { name: "olive", family: "olive", l: [0, 55], c: [0, 45], h: [84, 128] },
  { name: "lime", family: "green", l: [62, 101], c: [40, 200], h: [105, 135] },
  { name: "dark green", family: "green", l: [0, 30], h: [128, 240] },
  { name: "sage", family: "olive", l: [45, 78], c: [0, 20], h: [105, 165] },
  { name: "green", family: "green", h: [118, 240] },

  { name: "yellow", family: "yellow", l: [70, 101], c: [38, 200], h: [78, 118] },
  { name: "pale yellow", family: "yellow", l: [78, 101], c: [0, 38], h: [88, 118] },
  { name: "mustard", family: "yellow", l: [45, 70], c: [40, 200], h: [74, 118] },
  { name: "orange", family: "orange", l: [50, 101], c: [45, 200], h: [44, 78] },
  { name: "orange", family: "orange", c: [62, 200], h: [45, 74] },
  { name: "rust", family: "orange", l: [18, 52], c: [35, 62], h: [39, 56] },
  { name: "rust", family: "orange", l: [25, 52], c: [31, 44], h: [34, 48] },
  { name: "pale pink", family: "pink", l: [79, 101], c: [7, 20], h: [340, 54] },
  { name: "peach", family: "orange", l: [70, 101], c: [20, 50], h: [42, 66] },
  { name: "peach", family: "orange", l: [62, 70], c: [28, 50], h: [42, 56] },
  { name: "khaki", family: "beige", l: [45, 70], c: [12, 40], h: [84, 118] },
  { name: "camel", family: "beige", l: [50, 70], c: [28, 50], h: [58, 84] },
  { name: "beige", family: "beige", l: [62, 101], h: WARMS },
  { name: "taupe", family: "beige", l: [38, 62], c: [0, 14], h: [15, 118] },
  { name: "tan", family: "beige", l: [48, 62], h: WARMS },
  { name: "tan", family: "beige", l: [43, 48], c: [17, 200], h: [60, 90] },
  { name: "dark brown", family: "brown", l: [0, 24], h: [38, 118] },
  { name: "dark brown", family: "brown", l: [0, 24], c: [0, 12], h: [10, 38] },
  { name: "brown", family: "brown", h: WARMS },
  { name: "brown", family: "brown", l: [24, 36], c: [0, 35], h: [41, 45] },
  { name: "brown", family: "brown", l: [24, 48], c: [0, 27], h: [25, 45] },

  { name: "burgundy", family: "red", l: [0, 31], c: [0, 42] },
  { name: "red", family: "red", l: [0, 68], c: [60, 200], h: [16, 45] },
  { name: "coral", family: "orange", l: [56, 75], c: [36, 200], h: [24, 45] },
  { name: "red", family: "red", l: [0, 56], c: [34, 200], h: [16, 45] },
  { name: "hot pink", family: "pink", l: [38, 68], c: [50, 200] },
  { name: "berry", family: "red", l: [0, 42], c: [22, 200] },
  { name: "pale pink", family: "pink", l: [72, 101], c: [0, 20] },
  { name: "mauve", family: "pink", l: [0, 58], c: [0, 22] },
  { name: "pink", family: "pink" },
];
