import type { ReactNode } from "react";
import { ChallengeDetails } from "../components/challenge/ChallengeDetails";
import { Button } from "../components/common/Button";
import { QueryView } from "../components/common/QueryView";
import { Screen } from "../components/common/Screen";
import { TopBar } from "../components/common/TopBar";
import { useChallenge } from "../hooks/useChallenge";
import type { ScreenProps } from "../navigation/routes";

export function ChallengeScreen({ navigation }: ScreenProps<"Challenge">): ReactNode {
  const query = useChallenge();
  const today = query.data;

  const start = today && (
    <Button
      label={today.completed ? "Check another look" : "Start the challenge"}
      icon="photo-camera"
      onPress={() =>
        navigation.navigate("Capture", { goal: "check", challengeId: today.id, occasion: today.occasion ?? undefined })
      }
    />
  );

  return (
    <Screen header={<TopBar title="Today's challenge" onBack={navigation.goBack} />} footer={start}>
      <QueryView query={query}>{(challenge) => <ChallengeDetails challenge={challenge} />}</QueryView>
    </Screen>
  );
}
