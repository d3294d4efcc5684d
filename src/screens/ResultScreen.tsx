import type { ReactNode } from "react";
import { CheckLoader } from "../components/result/CheckLoader";
import { ResultView } from "../components/result/ResultView";
import type { ScreenProps } from "../navigation/routes";

export function ResultScreen({ route }: ScreenProps<"Result">): ReactNode {
  const { checkId, fresh } = route.params;
  return <CheckLoader id={checkId}>{(check) => <ResultView key={check.id} check={check} />}</CheckLoader>;
}
