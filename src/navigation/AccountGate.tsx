import type { ReactNode } from "react";
import { ErrorView } from "../components/common/ErrorView";
import { LoadingView } from "../components/common/LoadingView";
import { UserContext } from "../contexts/UserContext";
import { useMe } from "../hooks/useMe";
import { OnboardingScreen } from "../screens/OnboardingScreen";

type Props = { children: ReactNode };

/** The user normally comes from the device's store, so this waits only if that entry was lost. */
export function AccountGate({ children }: Props): ReactNode {
  const { data: user, error, refetch } = useMe();
  if (!user) return error ? <ErrorView error={error} onRetry={refetch} /> : <LoadingView />;
  return <UserContext value={user}>{user.onboarded ? children : <OnboardingScreen />}</UserContext>;
}
