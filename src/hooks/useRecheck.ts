import type { Check } from "@outfit-rating/contract";
import { useNavigation } from "@react-navigation/native";

/** Opens the camera for a photo that follows this check, with the same choices. */
export function useRecheck({ id, occasion, plan, voice, challengeId }: Check): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate("Capture", {
      goal: "check",
      after: id,
      occasion,
      plan,
      voice,
      challengeId: challengeId ?? undefined,
    });
}
