import type { Size } from "../../services/photos/framing";
import { cardSender } from "../../services/sharing/cardSender";

/** Cards are designed in pixels of the file. This gives the layout points that make so many pixels. */
export const px = (pixels: number): number => pixels * cardSender.pointsPerPixel;

/** `px` for each length of a size or a rectangle. */
export const inPoints = <Shape extends Size>(shape: Shape): Shape =>
  Object.fromEntries(Object.entries(shape).map(([name, pixels]) => [name, px(pixels)])) as Shape;
