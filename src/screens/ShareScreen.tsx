import type { ReactNode } from "react";
import { CheckLoader } from "../components/result/CheckLoader";
import { ShareCheck } from "../components/share/ShareCheck";
import type { ScreenProps } from "../navigation/routes";

export function ShareScreen({ route }: ScreenProps<"Share">): ReactNode {
  return (
    <CheckLoader id={route.params.checkId} outing={route.params.outing}>
      {(check) => <ShareCheck check={check} />}
    </CheckLoader>
  );
}
