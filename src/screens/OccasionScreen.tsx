import type { Occasion } from "@outfit-rating/contract";
import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ChallengeTag } from "../components/challenge/ChallengeTag";
import { AppText } from "../components/common/AppText";
import { Button } from "../components/common/Button";
import { JobStatus } from "../components/common/JobStatus";
import { OccasionPicker } from "../components/common/OccasionPicker";
import { Photo } from "../components/common/Photo";
import { PlanChips } from "../components/common/PlanChips";
import { Screen } from "../components/common/Screen";
import { Section } from "../components/common/Section";
import { TopBar } from "../components/common/TopBar";
import { VOICE_HINTS, VoicePicker } from "../components/common/VoicePicker";
import { useUser } from "../contexts/UserContext";
import { useCheckChoices } from "../hooks/useCheckChoices";
import type { ScreenProps } from "../navigation/routes";
import { radius, size } from "../styles/tokens";

/** For the occasions with no plans, in the plans' place, so that the chips above stay where they are. */
const OCCASION_HINTS: Partial<Record<Occasion, string>> = {
  everyday: "Errands, class, a day with friends.",
  party: "A night out or a celebration.",
};

export function OccasionScreen({ navigation, route: { params } }: ScreenProps<"Occasion">): ReactNode {
  const { photo } = params;
  const user = useUser();
  const submitted = !useIsFocused();
  const [choices, choose] = useCheckChoices(params);
  const { occasion, plan, voice = user.defaultVoice } = choices;
  const hint = occasion ? OCCASION_HINTS[occasion] : "The same outfit scores differently for each.";

  function submit(): void {
    if (occasion) navigation.navigate("Analyzing", { ...choices, photo, occasion, voice });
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
      {choices.challengeId && <ChallengeTag {...choices} />}
      <Section title="Occasion">
        <OccasionPicker
          value={occasion}
          onChange={(picked) => picked === occasion || choose({ occasion: picked, plan: null })}
        />
        <View style={styles.plans}>
          <PlanChips occasion={occasion} plan={plan} onChange={(picked) => choose({ plan: picked })} />
          {hint && <AppText variant="secondary">{hint}</AppText>}
        </View>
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
  plans: { minHeight: size.touch },
  photo: { flex: 1, backgroundColor: "transparent" },
});
