import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { CameraOff } from "../components/capture/CameraOff";
import { TimerButton, type TimerSeconds } from "../components/capture/TimerButton";
import { OUTFIT_TIPS, SELFIE_TIPS } from "../components/capture/tips";
import { Viewfinder } from "../components/capture/Viewfinder";
import { ErrorText } from "../components/common/ErrorText";
import { LoadingView } from "../components/common/LoadingView";
import { Screen } from "../components/common/Screen";
import { TipsCard } from "../components/common/TipsCard";
import { TopBar } from "../components/common/TopBar";
import { useCameraAccess } from "../hooks/useCameraAccess";
import { useDraftPhoto } from "../hooks/useDraftPhoto";
import { usePhotoSource } from "../hooks/usePhotoSource";
import { choicesOf } from "../navigation/choicesOf";
import type { CaptureGoal, ScreenProps } from "../navigation/routes";
import { messageOf } from "../services/errors";
import type { LocalPhoto } from "../services/photos/types";

function titleFor(params: CaptureGoal): string {
  if (params.goal === "compare") return `Outfit ${params.slot.toUpperCase()}`;
  return params.goal === "colorSeason" ? "Your selfie" : "Your outfit";
}

export function CaptureScreen({ navigation, route: { params } }: ScreenProps<"Capture">): ReactNode {
  const isSelfie = params.goal === "colorSeason";
  const focused = useIsFocused();
  const access = useCameraAccess();
  const [failed, setFailed] = useState(false);
  const [front, setFront] = useState(isSelfie);
  const [timerSeconds, setTimerSeconds] = useState<TimerSeconds>(0);
  const status = failed ? "failed" : access.status;

  // A check's photo lasts until it is retaken, or until this screen leaves the stack with the steps after it.
  const [draft, setDraft] = useState<LocalPhoto>();
  useDraftPhoto(draft);
  useEffect(() => {
    // A browser's Forward can bring those steps back, without their photo.
    if (!navigation.isFocused()) navigation.popToTop();
  }, [navigation]);

  const source = usePhotoSource((photo) => {
    if (params.goal === "compare") navigation.popTo("Compare", { captured: { slot: params.slot, photo } });
    else if (params.goal === "colorSeason") navigation.popTo("ColorSeason", { selfie: photo });
    else {
      setDraft(photo);
      navigation.navigate("Occasion", { photo, ...choicesOf(params) });
    }
  });

  const header = (
    <TopBar title={titleFor(params)} onBack={navigation.goBack}>
      {status === "granted" && <TimerButton seconds={timerSeconds} onChange={setTimerSeconds} />}
    </TopBar>
  );
  const notes = (
    <>
      <TipsCard tips={isSelfie ? SELFIE_TIPS : OUTFIT_TIPS} />
      <ErrorText message={source.error && messageOf(source.error)} />
    </>
  );

  // This screen stays in the stack for a retake, and the camera must not run behind the next one.
  if (status === "granted" && focused) {
    return (
      <Viewfinder
        header={header}
        subject={isSelfie ? "face" : "outfit"}
        facing={front ? "front" : "back"}
        timerSeconds={timerSeconds}
        source={source}
        onFlip={() => setFront(!front)}
        onFailure={() => setFailed(true)}
      >
        {notes}
      </Viewfinder>
    );
  }
  return (
    <Screen header={header}>
      {notes}
      {status === "checking" && <LoadingView />}
      {status !== "checking" && status !== "granted" && (
        <CameraOff reason={status} source={source} onAsk={access.ask} onRetry={() => setFailed(false)} />
      )}
    </Screen>
  );
}
