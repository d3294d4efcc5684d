import type { Occasion, Outing, Plan, Voice } from "@outfit-rating/contract";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { LocalPhoto } from "../services/photos/types";

export type SignInRoutes = {
  Welcome: undefined;
  EmailCode: { email: string };
};

export type TabRoutes = {
  Home: undefined;
  History: undefined;
  Stats: undefined;
};

/** What is chosen so far for a new check. It travels with the photo, so that a retake keeps it. */
export type CheckChoices = {
  occasion?: Occasion;
  plan?: Plan | null;
  voice?: Voice;
  challengeId?: string;
  /** The id of the check that this photo follows. */
  after?: string;
};

/** What a photo is for, which decides Capture's guide and where the photo goes. */
export type CaptureGoal =
  ({ goal: "check" } & CheckChoices) | { goal: "compare"; slot: "a" | "b" } | { goal: "colorSeason" };

export type CheckOrder = CheckChoices & { photo: LocalPhoto; occasion: Occasion; voice: Voice };

export type AppRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Capture: CaptureGoal;
  Occasion: { photo: LocalPhoto } & CheckChoices;
  Analyzing: CheckOrder;
  /** `fresh` marks a check that has just finished. */
  Result: { checkId: string; fresh?: boolean };
  /** `outing` shares the review for another occasion or plan than the check's own. */
  Share: { checkId: string; outing?: Outing };
  /** Capture hands its photo back in `captured`. */
  Compare: { captured?: { slot: "a" | "b"; photo: LocalPhoto } } | undefined;
  Comparison: { comparisonId: string };
  Comparisons: undefined;
  ShareComparison: { comparisonId: string };
  ColorSeason: { selfie?: LocalPhoto } | undefined;
  Challenge: undefined;
  Invite: undefined;
  Paywall: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;
export type SignInScreenProps<Name extends keyof SignInRoutes> = NativeStackScreenProps<SignInRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how useNavigation learns the routes
    interface RootParamList extends AppRoutes {}
  }
}
