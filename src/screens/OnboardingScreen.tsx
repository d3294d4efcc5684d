import { VOICE_LABELS, VOICES, type Voice } from "@outfit-rating/contract";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../components/common/AppText";
import { Button } from "../components/common/Button";
import { ErrorText } from "../components/common/ErrorText";
import type { IconName } from "../components/common/Icon";
import { OptionRow } from "../components/common/OptionRow";
import { Screen } from "../components/common/Screen";
import { TopBar } from "../components/common/TopBar";
import { VOICE_HINTS } from "../components/common/VoicePicker";
import { NameField } from "../components/settings/NameField";
import { useUser } from "../contexts/UserContext";
import { useUpdateMe } from "../hooks/useMe";
import { useSignOut } from "../hooks/useSession";
import { messageOf } from "../services/errors";
import { color, space } from "../styles/tokens";

const VOICE_ICONS: Record<Voice, IconName> = {
  supportive: "favorite-border",
  balanced: "balance",
  brutal: "whatshot",
};

export function OnboardingScreen(): ReactNode {
  const user = useUser();
  const signOut = useSignOut();
  const [defaultVoice, setDefaultVoice] = useState(user.defaultVoice);
  const [name, setName] = useState(user.displayName ?? "");
  const { mutate, isPending, error } = useUpdateMe();
  const finish = (): void => mutate({ defaultVoice, displayName: name.trim() || null, onboarded: true });

  return (
    <Screen
      header={<TopBar title="Meet your stylist" onBack={signOut} />}
      footer={
        <>
          <ErrorText message={error && messageOf(error)} />
          <Button label="Get started" busy={isPending} onPress={finish} />
        </>
      }
    >
      <AppText tint={color.inkSoft}>
        How do you like your feedback? The voice changes the words, never the score, and you can switch any time.
      </AppText>
      <View role="radiogroup" aria-label="Voice" style={styles.voices}>
        {VOICES.map((voice) => (
          <OptionRow
            key={voice}
            icon={VOICE_ICONS[voice]}
            title={VOICE_LABELS[voice]}
            subtitle={VOICE_HINTS[voice]}
            selected={voice === defaultVoice}
            onPress={() => setDefaultVoice(voice)}
          />
        ))}
      </View>
      <NameField value={name} onChangeText={setName} onSubmitEditing={finish} />
      {user.email && <AppText variant="secondary">Signed in as {user.email}. Go back to use another account.</AppText>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  voices: { gap: space.sm, marginBottom: space.sm },
});
