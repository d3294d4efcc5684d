import type { IdentityProvider } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { PROVIDER_NAMES, useProviderSignIn } from "../../hooks/useSignIn";
import { messageOf } from "../../services/errors";
import { space } from "../../styles/tokens";
import { Button } from "../common/Button";
import { ErrorText } from "../common/ErrorText";
import { AppleHint } from "./AppleHint";
import { GoogleMark } from "./GoogleMark";

const PROVIDERS: IdentityProvider[] = Platform.OS === "android" ? ["google"] : ["apple", "google"];

export function ProviderButtons(): ReactNode {
  const { mutate, isPending, variables, error } = useProviderSignIn();
  return (
    <View style={styles.buttons}>
      <ErrorText message={error && messageOf(error)} />
      {PROVIDERS.map((provider) => (
        <Button
          key={provider}
          label={`Continue with ${PROVIDER_NAMES[provider]}`}
          kind={provider === "apple" ? "dark" : "secondary"}
          icon={provider === "apple" ? "apple" : <GoogleMark />}
          busy={isPending && variables === provider}
          disabled={isPending}
          onPress={() => mutate(provider)}
        />
      ))}
      <AppleHint />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: space.sm },
});
