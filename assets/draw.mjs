// Draws the app's icons and splash mark: `node assets/draw.mjs`.
import { Buffer } from "node:buffer";
import { fileURLToPath } from "node:url";
import sharp from "sharp";

const INK = "#1E1E1E";
const YELLOW = "#F4C753";

/** A hanger inside a score ring, centered on a canvas of 100 by 100. */
const mark = (scale, ink = INK) => `
  <g transform="translate(50 50) scale(${scale})" fill="none" stroke="${ink}" stroke-linecap="round" stroke-linejoin="round">
    <circle r="34" stroke-width="6" opacity="0.15"/>
    <path d="M0 -34 A34 34 0 1 1 -29.4 -17" stroke-width="6"/>
    <path d="M-5.5 -12.5 A5.5 5.5 0 1 1 2.6 -7.6 Q0 -6.2 0 -2.5 L18.5 9.5 Q21.5 13.5 16.5 13.5 H-16.5 Q-21.5 13.5 -18.5 9.5 L0 -2.5" stroke-width="3.8"/>
  </g>`;

const draw = (body) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">${body}</svg>`,
    ),
  );
const beside = (name) => fileURLToPath(new URL(name, import.meta.url));

// The App Store refuses an icon with an alpha channel, and Android crops its layer to the middle two thirds.
await draw(mark(1)).flatten({ background: YELLOW }).toFile(beside("icon.png"));
await draw(mark(0.7)).toFile(beside("mark.png"));
await draw(`<circle cx="50" cy="50" r="50" fill="${YELLOW}"/>${mark(0.95)}`).toFile(beside("splash.png"));
// Android wants a notification's icon white on transparency, at 96 pixels.
await draw(mark(1.3, "white")).resize(96).toFile(beside("reminder.png"));
