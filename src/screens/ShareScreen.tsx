import type { ReactNode } from "react";
import { CheckLoader } from "../components/result/CheckLoader";
import { ShareView } from "../components/share/ShareView";
import type { ScreenProps } from "../navigation/routes";

export function ShareScreen({ route }: ScreenProps<"Share">): ReactNode {
  return <CheckLoader id={route.params.checkId}>{(check) => <ShareView check={check} />}</CheckLoader>;
}
