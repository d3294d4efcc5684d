import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../components/common/AppText";
import { Button } from "../components/common/Button";
import { Notice } from "../components/common/Notice";
import { OutfitArt } from "../components/common/OutfitArt";
import { Screen } from "../components/common/Screen";
import { TextField } from "../components/common/TextField";
import { InviteNotice } from "../components/invite/InviteNotice";
import { DemoHint } from "../components/welcome/DemoHint";
import { ProviderButtons } from "../components/welcome/ProviderButtons";
import { useHasExpired } from "../hooks/useSession";
import { useAwaitedAddress, useSendCode } from "../hooks/useSignIn";
import type { SignInScreenProps } from "../navigation/routes";
import { messageOf } from "../services/errors";
import { color, space } from "../styles/tokens";

export function WelcomeScreen({ navigation }: SignInScreenProps<"Welcome">): ReactNode {
  const [typed, setTyped] = useState(useAwaitedAddress() ?? "");
  const hasExpired = useHasExpired();
  const { mutate, isPending, error } = useSendCode();

  function goOn(alreadySent: boolean): void {
    if (!isPending)
      mutate({ typed, alreadySent }, { onSuccess: (email) => navigation.navigate("EmailCode", { email }) });
  }

  return (
    <Screen contentStyle={styles.content}>
      <OutfitArt style={styles.art} />
      <View style={styles.pitch}>
        <AppText variant="title" centered>
          Outfit Rating
        </AppText>
        <AppText tint={color.inkSoft} centered>
          One photo, an honest score, and what to change before you head out.
        </AppText>
      </View>
      {hasExpired && <Notice message="Your sign-in has expired or was ended. Sign in again to continue." />}
      <InviteNotice />
      <TextField
        label="E-mail"
        placeholder="name@example.com"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => goOn(false)}
        error={error && messageOf(error)}
        inputMode="email"
        enterKeyHint="send"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button label="Send code" busy={isPending} onPress={() => goOn(false)} />
      {typed !== "" && <Button label="I have a code" kind="quiet" onPress={() => goOn(true)} />}
      <DemoHint />
      <AppText variant="secondary" centered>
        or
      </AppText>
      <ProviderButtons />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", gap: space.md, paddingTop: space.lg },
  art: { flexGrow: 1, minHeight: 96, maxHeight: 280 },
  pitch: { gap: space.xs, marginBottom: space.sm },
});
