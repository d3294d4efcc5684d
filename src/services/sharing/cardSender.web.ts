import html2canvas from "html2canvas";
import type { Size } from "../photos/framing";
import type { CardSender } from "./types";

const TYPE = "image/png";
const downloads = !navigator.canShare?.({ files: [new File([], "card.png", { type: TYPE })] });

let downloadUrl = "";
const tidyUp = (): void => URL.revokeObjectURL(downloadUrl);

/** view-shot wraps this library too, but copies the whole page and draws at the screen's density. */
async function draw(card: HTMLElement, pixels: Size): Promise<Blob> {
  const canvas = await html2canvas(card, {
    ...pixels,
    scale: 1,
    logging: false,
    ignoreElements: (element) => !(element.contains(card) || card.contains(element) || document.head.contains(element)),
    // Out of the preview, which shrinks it.
    onclone: (page, copy) => page.body.replaceChildren(copy),
  });
  return new Promise((resolve, reject) =>
    canvas.toBlob((blob) => (blob ? resolve(blob) : reject(new Error("The card could not be encoded"))), TYPE),
  );
}

function download(file: File): void {
  tidyUp();
  downloadUrl = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), { href: downloadUrl, download: file.name }).click();
}

export const cardSender: CardSender = {
  pointsPerPixel: 1,
  downloads,
  async send(card, pixels, fileName) {
    const file = new File([await draw(card as unknown as HTMLElement, pixels)], fileName, { type: TYPE });
    if (downloads) return download(file);
    await navigator.share({ files: [file] }).catch((error: DOMException) => {
      // A browser refuses to share once the tap is too long ago, but still lets the file be saved.
      if (error.name === "NotAllowedError") download(file);
      else if (error.name !== "AbortError") throw error;
    });
  },
  tidyUp,
};
