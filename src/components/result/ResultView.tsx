import type { Check } from "@outfit-rating/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useOutingChoice } from "../../hooks/useOutingChoice";
import { useRefreshOnUpgrade } from "../../hooks/useRefreshOnUpgrade";
import { useSafeWindow } from "../../hooks/useSafeWindow";
import { useTrial } from "../../hooks/useTrial";
import { Screen } from "../common/Screen";
import { TopBar } from "../common/TopBar";
import { ButtonRow } from "./ButtonRow";
import { DeleteAction } from "./DeleteAction";
import { EstimateBar } from "./EstimateBar";
import { FavoriteAction } from "./FavoriteAction";
import { layOutResult } from "./layout";
import { ResultBody } from "./ResultBody";

type Props = { check: Check };

export function ResultView({ check }: Props): ReactNode {
  const navigation = useNavigation();
  const choice = useOutingChoice(check);
  const { shown } = choice;
  const trial = useTrial(shown);
  const layout = layOutResult(shown, useSafeWindow(), !!shown.before);
  useRefreshOnUpgrade(check);

  const share = (): void =>
    navigation.navigate("Share", { checkId: check.id, outing: { occasion: shown.occasion, plan: shown.plan } });

  return (
    <Screen
      scroll={false}
      maxWidth={layout.maxWidth}
      header={
        <TopBar onBack={navigation.goBack}>
          <FavoriteAction check={check} />
          <DeleteAction checkId={check.id} onDeleted={navigation.goBack} />
        </TopBar>
      }
      footer={
        trial.estimate === undefined ? (
          <ButtonRow
            secondary={{ label: "Check another", onPress: () => navigation.navigate("Capture", { goal: "check" }) }}
            primary={{ label: "Share", icon: "ios-share", onPress: share }}
          />
        ) : (
          <EstimateBar check={shown} estimate={trial.estimate} trial={trial} />
        )
      }
    >
      <ResultBody saved={check} choice={choice} trial={trial} layout={layout} />
    </Screen>
  );
}
