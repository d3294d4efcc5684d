import type { Check } from "@outfit-rating/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useDeleteCheck } from "../../hooks/useDeleteCheck";
import { useOutingChoice } from "../../hooks/useOutingChoice";
import { useRefreshOnUpgrade } from "../../hooks/useRefreshOnUpgrade";
import { useSafeWindow } from "../../hooks/useSafeWindow";
import { useTrial } from "../../hooks/useTrial";
import { DeleteButton } from "../common/DeleteButton";
import { Screen } from "../common/Screen";
import { TopBar } from "../common/TopBar";
import { ButtonRow } from "./ButtonRow";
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
  const deletion = useDeleteCheck(check.id);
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
          <DeleteButton
            noun="Check"
            consequence="Its review goes for good, with any comparison that it is in. So does the photo, unless another check uses it."
            deletion={deletion}
            onDeleted={navigation.goBack}
          />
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
