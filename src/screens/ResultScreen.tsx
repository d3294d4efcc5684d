import type { ReactNode } from "react";
import { CheckLoader } from "../components/result/CheckLoader";
import { ResultView } from "../components/result/ResultView";
import { useCountResult } from "../hooks/useInterstitial";
import type { ScreenProps } from "../navigation/routes";

export function ResultScreen({ route }: ScreenProps<"Result">): ReactNode {
  const { checkId, fresh } = route.params;
  useCountResult(checkId, fresh);
  return <CheckLoader id={checkId}>{(check) => <ResultView key={check.id} check={check} />}</CheckLoader>;
}
