import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../components/common/AppText";
import { Button } from "../components/common/Button";
import { JobStatus } from "../components/common/JobStatus";
import { OccasionPicker } from "../components/common/OccasionPicker";
import { Photo } from "../components/common/Photo";
import { Screen } from "../components/common/Screen";
import { Section } from "../components/common/Section";
import { TopBar } from "../components/common/TopBar";
import { VOICE_HINTS, VoicePicker } from "../components/common/VoicePicker";
import { useUser } from "../contexts/UserContext";
import type { CheckOrder, ScreenProps } from "../navigation/routes";
import { radius } from "../styles/tokens";

type Choice = Pick<CheckOrder, "voice"> & Partial<Pick<CheckOrder, "occasion">>;

export function OccasionScreen({ navigation, route: { params } }: ScreenProps<"Occasion">): ReactNode {
  const { photo } = params;
  const user = useUser();
  const submitted = !useIsFocused();
  const [choice, setChoice] = useState<Choice>({ occasion: params.occasion, voice: params.voice ?? user.defaultVoice });
  const { occasion, voice } = choice;
  const choose = (change: Partial<Choice>): void => setChoice({ ...choice, ...change });

  function submit(): void {
    if (occasion) navigation.navigate("Analyzing", { ...params, occasion, voice });
  }

  return (
    <Screen
      header={<TopBar title="Where to?" onBack={navigation.goBack} />}
      footer={
        <>
          {occasion ? (
            <JobStatus error={null} />
          ) : (
            <AppText variant="caption" centered>
              Pick an occasion to continue
            </AppText>
          )}
          <Button label="Submit" disabled={!occasion} busy={submitted} onPress={submit} />
        </>
      }
    >
      <Photo uri={photo.uri} blurRadius={30} style={styles.backdrop}>
        <Photo uri={photo.uri} label="Your outfit" contentFit="contain" style={styles.photo} />
      </Photo>
      <Section title="Occasion">
        <OccasionPicker value={occasion} onChange={(picked) => choose({ occasion: picked })} />
      </Section>
      <Section title="Voice">
        <VoicePicker value={voice} onChange={(picked) => choose({ voice: picked })} />
        <AppText variant="secondary">{VOICE_HINTS[voice]}</AppText>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, minHeight: 160, borderRadius: radius.card },
  photo: { flex: 1, backgroundColor: "transparent" },
});
