import { setStringAsync } from "expo-clipboard";

/** Opens the browser's share sheet, or copies the text where there is none. Closing the sheet is not an error. */
export async function shareText(text: string): Promise<"offered" | "copied"> {
  if (!navigator.share) {
    if (!(await setStringAsync(text))) throw new Error("The browser refused the clipboard");
    return "copied";
  }
  await navigator.share({ text }).catch((error: DOMException) => {
    if (error.name !== "AbortError") throw error;
  });
  return "offered";
}
