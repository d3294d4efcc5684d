export const OUTFIT_TIPS = [
  "Get everything in, from head to shoes.",
  "Face a window or a lamp, so the colors come out true.",
  "Use a mirror, or prop up the phone and set the timer.",
];

export const SELFIE_TIPS = [
  "Face a window in daylight, with the lamps off.",
  "Turn off filters, and skip makeup if you can.",
  "Show your face and some of your hair.",
];
