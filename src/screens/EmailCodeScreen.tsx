import { signInCodeSchema } from "@outfit-rating/contract";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../components/common/AppText";
import { Button } from "../components/common/Button";
import { ErrorText } from "../components/common/ErrorText";
import { Screen } from "../components/common/Screen";
import { TextField } from "../components/common/TextField";
import { TopBar } from "../components/common/TopBar";
import { DemoHint } from "../components/welcome/DemoHint";
import { useToast } from "../contexts/ToastContext";
import { useSendCode, useVerifyCode } from "../hooks/useSignIn";
import type { SignInScreenProps } from "../navigation/routes";
import { messageOf } from "../services/errors";
import { color, font } from "../styles/tokens";

export function EmailCodeScreen({ navigation, route }: SignInScreenProps<"EmailCode">): ReactNode {
  const { email } = route.params;
  const toast = useToast();
  const [code, setCode] = useState("");
  const verify = useVerifyCode(email);
  const resend = useSendCode();

  function submit(typed: string): void {
    if (!verify.isPending) verify.mutate(typed);
  }

  function type(typed: string): void {
    setCode(typed);
    if (signInCodeSchema.safeParse(typed).success) submit(typed);
  }

  function startOver(): void {
    setCode("");
    verify.reset();
    toast("We sent the code again.");
  }

  return (
    <Screen header={<TopBar title="Enter your code" onBack={navigation.goBack} />}>
      <AppText tint={color.inkSoft}>
        Enter the 6-digit code that we sent to <AppText variant="strong">{email}</AppText>.
      </AppText>
      <DemoHint />
      <TextField
        label="Code"
        value={code}
        onChangeText={type}
        onSubmitEditing={() => submit(code)}
        error={verify.error && messageOf(verify.error)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <Button label="Sign in" busy={verify.isPending} onPress={() => submit(code)} />
      <Button
        label="Send the code again"
        kind="quiet"
        busy={resend.isPending}
        onPress={() => resend.mutate({ typed: email }, { onSuccess: startOver })}
      />
      <ErrorText message={resend.error && messageOf(resend.error)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: font.bold, fontSize: 24, letterSpacing: 8, textAlign: "center" },
});
