import type { Check } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { useCheckSetting } from "../../hooks/useCheckSetting";
import { IconButton } from "../common/IconButton";

type Props = { check: Check };

export function FavoriteAction({ check }: Props): ReactNode {
  const [favorite, setFavorite] = useCheckSetting(check, "favorite");
  return (
    <IconButton
      icon={favorite ? "favorite" : "favorite-border"}
      label={favorite ? "Remove from favorites" : "Save to favorites"}
      onPress={() => setFavorite(!favorite)}
    />
  );
}
