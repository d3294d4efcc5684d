import { CommonActions, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

/** Takes what Capture handed back in this screen's params, and clears them so that a browser's Forward cannot replay it. */
export function useHandedBack<Value>(value: Value | undefined, take: (value: Value) => void): void {
  const navigation = useNavigation();
  const takeOnce = useEffectEvent((handed: Value) => {
    take(handed);
    navigation.dispatch(CommonActions.replaceParams({}));
  });
  useEffect(() => {
    if (value) takeOnce(value);
  }, [value]);
}
