import html2canvas from "html2canvas";
import type { Size } from "../photos/framing";
import type { CardSender, Handover } from "./types";

const TYPE = "image/png";
const downloads = !navigator.canShare?.({ files: [new File([], "card.png", { type: TYPE })] });

let downloadUrl = "";
const tidyUp = (): void => URL.revokeObjectURL(downloadUrl);

/** view-shot wraps this library too, but copies the whole page and draws at the screen's density. */
async function toPng(card: HTMLElement, pixels: Size): Promise<Blob> {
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

function download(file: File): "downloaded" {
  tidyUp();
  downloadUrl = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), { href: downloadUrl, download: file.name }).click();
  return "downloaded";
}

/** A browser refuses to share once the tap is too long ago, or while an earlier sheet is unanswered. */
const REFUSALS = ["NotAllowedError", "InvalidStateError"];

const offer = (file: File): ReturnType<Handover> =>
  navigator.share({ files: [file] }).then(
    () => "offered",
    (error: DOMException) => {
      if (REFUSALS.includes(error.name)) return download(file);
      if (error.name === "AbortError") return "offered";
      throw error;
    },
  );

export const cardSender: CardSender = {
  pointsPerPixel: 1,
  downloads,
  async draw(card, pixels, fileName) {
    const file = new File([await toPng(card as unknown as HTMLElement, pixels)], fileName, { type: TYPE });
    return async () => (downloads ? download(file) : offer(file));
  },
  tidyUp,
};
