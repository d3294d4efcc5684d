import { CommonActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { choicesOf } from "../navigation/choicesOf";
import type { CheckChoices } from "../navigation/routes";

/** The choices for a new check. Capture hears of each, so that going back for another photo keeps them. */
export function useCheckChoices(given: CheckChoices): [CheckChoices, (change: CheckChoices) => void] {
  const navigation = useNavigation();
  const [choices, setChoices] = useState(() => choicesOf(given));

  function choose(change: CheckChoices): void {
    setChoices({ ...choices, ...change });
    const capture = navigation.getState()?.routes.findLast(({ name }) => name === "Capture");
    if (capture) navigation.dispatch({ ...CommonActions.setParams(change), source: capture.key });
  }
  return [choices, choose];
}
