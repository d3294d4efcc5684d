import { Share } from "react-native";

/** Opens the share sheet. Closing it is not an error. */
export async function shareText(message: string): Promise<"offered" | "copied"> {
  await Share.share({ message });
  return "offered";
}
