import type { ReactNode } from "react";
import { useIsSignedIn } from "../hooks/useSession";
import { AccountGate } from "./AccountGate";
import { AppStack } from "./AppStack";
import { SignInStack } from "./SignInStack";

type Props = { children?: ReactNode };

/** Shows Welcome until someone signs in, and then the app. */
export function SessionGate({ children = <AppStack /> }: Props): ReactNode {
  return useIsSignedIn() ? <AccountGate>{children}</AccountGate> : <SignInStack />;
}
