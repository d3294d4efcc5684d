// Shape and styling that work, in the order that a stylist would notice them.
import { has, isA, isSlim } from "../../wardrobe/traits";
import { lacks, showsWaist } from "../clothes";
import { FAIR, GOOD, isFor, type Look } from "../look";
import type { PraiseRule } from "./rule";

export const FIT_PRAISE = {
  suit: {
    category: "fit",
    find: (a, { extras, bottom }) => a.part === "outer" && !!extras.suit && bottom && { b: bottom },
    gist: "the matching suit makes one sharp line",
    words: ["{a} and matching {b.noun} make one tailored line from shoulder to hem."],
  },
  draped: {
    category: "fit",
    find: (a) => a.worn === "draped" && a.type !== "cape",
    gist: "draping {a} looks effortless",
    words: ["Wearing {a} over the shoulders adds a layer without hiding what is under it."],
  },
  slimOverWide: {
    category: "fit",
    find: (a, { top, outer }) =>
      a.part === "bottom" &&
      !outer &&
      has(a, "shape", "wide", "flare", "full") &&
      (isSlim(top) || has(top, "hem", "tucked", "cropped")) && {
        b: top,
        how: isSlim(top) ? "close-fitting" : top!.hem,
      },
    gist: "{a} [has] volume in the right place",
    words: ["The volume of {a} is balanced by the {how} {b.noun}, which keeps the waistline clear."],
  },
  roomyOverSlim: {
    category: "fit",
    find: (a, { bottom, outer }) =>
      a === (outer ?? a) &&
      (a.cut === "loose" || has(a, "type", "puffer", "furcoat", "cape", "parka")) &&
      (isSlim(bottom) || (isA(bottom, "skirt") && has(bottom, "length", "mini"))) && {
        b: bottom,
        how: isSlim(bottom) ? "slim" : "short",
      },
    gist: "a roomy {a.noun} over {b} is well balanced",
    words: ["{a} [is] roomy and {b} [b:is] {how}, so the volume looks chosen and the outfit keeps its shape."],
  },
  belted: {
    category: "fit",
    find: (a, { extras }) => a.part === "onePiece" && extras.belt && { b: extras.belt },
    gist: "the belt gives {a} its shape",
    words: ["{b} marks the waist of {a} and gives [them] shape."],
  },
  beltedCoat: {
    category: "fit",
    find: (a, { extras }) => isA(a, "coat") && a.worn === "closed" && !!extras.belt,
    gist: "belting {a} gives it shape",
    words: ["Belted, {a.colored} has a waist instead of hanging as one block."],
  },
  longLayer: {
    category: "fit",
    find: (a, { lower }) =>
      a.part === "outer" && has(a, "length", "knee", "long") && a.worn === "open" && lower && { b: lower },
    gist: "{a} draws one long line",
    words: ["Worn open, {a} draws two long lines that frame {b} and pull the layers together."],
  },
  croppedLayer: {
    category: "fit",
    find: (a, { lower }) => a.part === "outer" && a.length === "cropped" && lower && { b: lower },
    gist: "the short {a.noun} sets good proportions",
    words: ["{a} stops at the waist, which keeps the proportions right over {b}."],
  },
  blazerStructure: {
    category: "fit",
    find: (a, { upper, extras }) => a.type === "blazer" && !extras.suit && upper && { b: upper },
    gist: "{a} gives it structure",
    words: ["The tailored shoulders of {a} give some structure to the softer {b.noun} under it."],
  },
  ruffles: {
    category: "fit",
    find: (a) => a.trim === "ruffle",
    gist: "the ruffles give {a} movement",
    words: ["The ruffles give {a} volume and movement without a heavy cut."],
  },
  pleats: {
    category: "fit",
    find: (a) => a.shape === "pleated",
    gist: "the pleats give {a} movement",
    words: ["The pleats of {a} hang straight and open as you walk, which adds movement without bulk."],
  },
  swing: {
    category: "fit",
    find: (a) => isA(a, "dress", "skirt") && has(a, "shape", "aline", "full", "flared"),
    gist: "{a} has shape and movement",
    words: ["{a} swings out toward the hem, which gives the outfit shape and movement."],
  },
  column: {
    category: "fit",
    find: (a) => isA(a, "dress", "skirt") && has(a, "shape", "pencil", "narrow"),
    gist: "{a} holds a sleek line",
    words: ["{a} is cut close and holds one sleek line to the hem."],
  },
  tucked: {
    category: "fit",
    find: (a, look) => a.hem === "tucked" && showsWaist(look) && look.bottom && { b: look.bottom },
    gist: "the tuck keeps it sharp",
    words: ["Tucking {a} into {b} marks the waist and keeps the proportions tidy."],
  },
  rolledSleeves: {
    category: "fit",
    find: (a) => a.sleeves === "pushed" && has(a, "type", "shirt", "blazer", "overshirt", "trucker"),
    gist: "the shortened sleeves keep {a} relaxed",
    words: ["The sleeves of {a} stop short of the wrist, which keeps it from looking stiff."],
  },
  cropped: {
    category: "fit",
    find: (a, { bottom }) => a.hem === "cropped" && bottom && { b: bottom },
    gist: "the cropped {a.noun} keeps the waistline clear",
    words: ["{a} is cropped, which keeps the waistband of {b} in view with no tucking."],
  },
  relaxedOnPurpose: {
    category: "fit",
    find: (a, { bottom, scores }) =>
      a.cut === "loose" && has(bottom, "shape", "wide", "slouchy") && scores.fit >= GOOD && { b: bottom },
    gist: "the relaxed cut looks deliberate",
    words: ["{a} and {b} are both cut roomy, and they hang well enough to look deliberate."],
  },
  highNeckUnder: {
    category: "fit",
    find: (a, { outer }) => (a.type === "turtleneck" || a.neck === "highneck") && outer && { b: outer },
    gist: "the high neck under {b} is sleek",
    words: ["The high neck of {a} fills the opening of {b}, which is sleek layering."],
  },
  jumpsuit: {
    category: "fit",
    find: (a, { scores }) => a.type === "jumpsuit" && a.length !== "mini" && scores.fit >= FAIR,
    gist: "the jumpsuit makes one long line",
    words: ["{a} runs in one long line from shoulder to hem."],
  },
  wideLegs: {
    category: "fit",
    find: (a) => has(a, "shape", "wide", "flare") && a.length !== "pooling",
    gist: "{a} fall in a long, easy line",
    words: ["{a} fall in a long, easy line that gives the outfit its shape."],
  },
  ankleHem: {
    category: "fit",
    faint: true,
    find: (a, { shoes }) =>
      has(a, "length", "ankle", "cuffed") &&
      a.type !== "leggings" &&
      shoes?.type !== "barefoot" &&
      (a.length === "cuffed" || !isA(shoes, "boots")) &&
      shoes && { b: shoes, how: a.length === "cuffed" ? "are cuffed" : "end" },
    gist: "the hem shows off {b}",
    words: ["{a} {how} at the ankle, which shows off {b}."],
  },
  longSweep: {
    category: "fit",
    faint: true,
    find: (a) => isA(a, "dress", "skirt") && has(a, "length", "maxi", "midi") && !has(a, "shape", "pencil", "narrow"),
    gist: "{a} falls in one long line",
    words: ["{a} falls in one long, fluid line."],
  },
  bareNeckline: {
    category: "fit",
    find: (a, look) => a.neck === "bareshoulder" && lacks(look, "outer"),
    gist: "the neckline of {a} is the feature",
    words: ["The open-shoulder neckline gives {a} a clean, sculpted top edge."],
  },
  longCoat: {
    category: "fit",
    faint: true,
    find: (a, { bottom }) =>
      isA(a, "coat") && has(a, "length", "thigh", "knee", "long") && { b: isSlim(bottom) ? bottom : undefined },
    gist: "{a} gives it a long line",
    words: [
      "The length of {a.colored} over the slim {b.noun} makes a long, tapering outline.",
      "{a.colored} falls well past the hip, which gives the outfit one long outer line.",
    ],
  },
  openLayer: {
    category: "fit",
    faint: true,
    find: (a, { upper }) => a.worn === "open" && upper && { b: upper },
    gist: "{a} over {b} is easy layering",
    words: ["Left open, {a.colored} frames {b.colored} and shows off the layering."],
  },
  closeCut: {
    category: "fit",
    faint: true,
    find: (a, { outer, top }) =>
      a.part === "bottom" &&
      has(a, "shape", "skinny", "straight") &&
      a.length !== "pooling" &&
      (outer ?? top) && { b: outer ?? top, how: a.shape === "skinny" ? "slim" : "straight" },
    gist: "{a} keep the outline simple",
    words: ["The {how} leg of {a.colored} keeps the outline simple under {b.colored}."],
  },
  shortAndCovered: {
    category: "fit",
    faint: true,
    find(a, { outer, upper }) {
      const b = outer ?? upper;
      return a.length === "mini" && b?.sleeves === "fullsleeve" && b.worn !== "draped" && b !== a && { b };
    },
    gist: "long sleeves balance the short hem",
    words: ["The long sleeves of {b} balance the short hem of {a}."],
  },
  openCollar: {
    category: "fit",
    faint: true,
    find: (a) => a.neck === "collaropen",
    gist: "the open collar keeps {a} relaxed",
    words: ["The open collar keeps {a} relaxed, while the collar itself still gives some structure."],
  },
  fittedTop: {
    category: "fit",
    faint: true,
    find: (a, { bottom }) => a.cut === "fitted" && bottom && { b: bottom },
    gist: "the close cut of {a} keeps it neat",
    words: ["{a} is cut close, which keeps the line neat down to {b}."],
  },
  easyTop: {
    category: "fit",
    faint: true,
    find: (a, { lower, scores }) => a.cut === "loose" && scores.fit >= GOOD && lower && { b: lower },
    gist: "{a} has an easy drape",
    words: ["{a} is cut generously and drapes over {b} without swamping [b:them]."],
  },
  shortHem: {
    category: "fit",
    faint: true,
    find: (a, { shoes, scores }) =>
      a.length === "mini" && scores.occasion >= FAIR && shoes?.type !== "barefoot" && shoes && { b: shoes },
    gist: "the short hem keeps it light",
    words: ["The short hem of {a} keeps the outfit light and leaves {b} in full view."],
  },
  kneeHem: {
    category: "fit",
    faint: true,
    find: (a) => a.part !== "outer" && a.length === "knee",
    gist: "{a} [ends] neatly at the knee",
    words: ["{a} [ends] around the knee, a neat, balanced length."],
  },
  closedLayer: {
    category: "fit",
    faint: true,
    find: (a, look) =>
      a.worn === "closed" && (!isA(a, "coat") || isFor(look, "everyday", "travel")) && look.lower && { b: look.lower },
    gist: "{a} makes one clean shape",
    words: ["Done up, {a} makes one clean shape above {b}."],
  },
  traditionalDrape: {
    category: "fit",
    faint: true,
    find: (a) => a.type === "traditional" && a.length === "maxi",
    gist: "{a} drapes well",
    words: ["{a} falls full length, and its drape gives a long, graceful line."],
  },
  sleeveless: {
    category: "fit",
    faint: true,
    find: (a, look) => a.sleeves === "nosleeve" && a === look.upper && lacks(look, "outer"),
    gist: "the sleeveless cut keeps it light",
    words: ["The sleeveless cut of {a} keeps the top half light and uncluttered."],
  },
  easyUntucked: {
    category: "fit",
    faint: true,
    find: (a, look) =>
      a.hem === "untucked" &&
      !look.outer &&
      lacks(look, "belt") &&
      look.scores.fit >= FAIR &&
      !isFor(look, "work", "formal") &&
      look.bottom && { b: look.bottom },
    gist: "{a} sits easily over {b}",
    words: ["Left untucked over {b.full}, {a} keeps the line relaxed."],
  },
  shift: {
    category: "fit",
    faint: true,
    find: (a, { scores }) => isA(a, "dress") && a.shape === "straight" && scores.fit >= FAIR,
    gist: "{a} has an easy, straight cut",
    words: ["{a.colored} hangs straight from the shoulder, a simple shape with room to move."],
  },
} satisfies Record<string, PraiseRule<Look>>;
