import type { Occasion, Voice } from "@outfit-rating/contract";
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

/** What a photo is for, which decides Capture's guide and where the photo goes. */
export type CaptureGoal =
  | { goal: "check"; challengeId?: string; occasion?: Occasion }
  | { goal: "compare"; slot: "a" | "b" }
  | { goal: "colorSeason" };

export type CheckOrder = {
  /** Made once for an order, so that sending it again never charges twice. */
  id: string;
  /** A photo to upload, or the `imageUrl` of one that the server already has. */
  source: { photo: LocalPhoto } | { imageUrl: string };
  occasion: Occasion;
  voice: Voice;
  challengeId?: string;
};

export type AppRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Capture: CaptureGoal;
  Occasion: { photo: LocalPhoto; challengeId?: string; occasion?: Occasion };
  Analyzing: CheckOrder;
  /** `fresh` marks a check that has just finished. */
  Result: { checkId: string; fresh?: boolean };
  Share: { checkId: string };
  /** Capture hands its photo back in `captured`. */
  Compare: { captured: { slot: "a" | "b"; photo: LocalPhoto } } | undefined;
  ColorSeason: { selfie: LocalPhoto } | undefined;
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
