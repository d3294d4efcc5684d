import type { Page } from "playwright-core";

/** The controls on the screen that are under 44 points either way. */
export const smallTargets = (page: Page): Promise<string[]> =>
  page
    .locator("button, [role=button], [role=radio], [role=checkbox]")
    .filter({ visible: true })
    .evaluateAll((controls: HTMLElement[]) =>
      controls.filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44).map((c) => c.outerHTML),
    );

/** Doubles the text as a phone's setting would. Text inside a picture, such as the score ring, keeps its size. */
export const doubleText = (page: Page): Promise<void> =>
  page.locator("[dir=auto]:not([role=img] *)").evaluateAll((texts: HTMLElement[]) => {
    for (const text of texts) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(text);
      if (!fontFamily.includes("Jakarta")) continue;
      text.style.fontSize = `${parseFloat(fontSize) * 2}px`;
      text.style.lineHeight = `${parseFloat(lineHeight) * 2}px`;
    }
  });

/** The texts that stick out of their parent or past the side of the window with no way to scroll there. */
export const spilledTexts = (page: Page): Promise<string[]> =>
  page
    .locator("[dir=auto]")
    .filter({ visible: true })
    .evaluateAll((texts: HTMLElement[]) =>
      texts
        .filter((text) => {
          const own = text.getBoundingClientRect();
          const parent = text.parentElement!.getBoundingClientRect();
          let scrolls = false;
          for (let above = text.parentElement; above; above = above.parentElement) {
            scrolls ||= getComputedStyle(above).overflowX === "auto";
          }
          const [left, right] = scrolls
            ? [parent.left, parent.right]
            : [Math.max(0, parent.left), Math.min(innerWidth, parent.right)];
          const sideways = own.left < left - 1 || own.right > right + 1;
          return sideways || own.top < parent.top - 1 || own.bottom > parent.bottom + 1;
        })
        .map((text) => text.innerText),
    );
