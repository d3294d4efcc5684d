import { CommonActions, type NavigationAction, type NavigationState } from "@react-navigation/native";
import type { AppRoutes } from "./routes";

const CHECK_STEPS: string[] = ["Capture", "Occasion", "Analyzing", "Result"] satisfies (keyof AppRoutes)[];

/** Puts a new Result in place of the steps that led to it, so that Back returns to where the check began. */
export const showFreshResult =
  (checkId: string) =>
  (state: NavigationState): NavigationAction => {
    const kept = state.routes.filter(({ name }) => !CHECK_STEPS.includes(name));
    const params: AppRoutes["Result"] = { checkId, fresh: true };
    return CommonActions.reset({ ...state, routes: [...kept, { name: "Result", params }], index: kept.length });
  };
