import type { Check } from "@outfit-rating/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useRefreshOnUpgrade } from "../../hooks/useRefreshOnUpgrade";
import { useSafeWindow } from "../../hooks/useSafeWindow";
import { Screen } from "../common/Screen";
import { TopBar } from "../common/TopBar";
import { ButtonRow } from "./ButtonRow";
import { DeleteAction } from "./DeleteAction";
import { FavoriteAction } from "./FavoriteAction";
import { layOutResult } from "./layout";
import { ResultBody } from "./ResultBody";

type Props = { check: Check };

export function ResultView({ check }: Props): ReactNode {
  const navigation = useNavigation();
  const layout = layOutResult(check, useSafeWindow());
  useRefreshOnUpgrade(check);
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
        <ButtonRow
          secondary={{ label: "Check another", onPress: () => navigation.navigate("Capture", { goal: "check" }) }}
          primary={{
            label: "Share",
            icon: "ios-share",
            onPress: () => navigation.navigate("Share", { checkId: check.id }),
          }}
        />
      }
    >
      <ResultBody check={check} layout={layout} />
    </Screen>
  );
}
