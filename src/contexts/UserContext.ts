import type { User } from "@outfit-rating/contract";
import { createContext, use } from "react";

export const UserContext = createContext<User | undefined>(undefined);

/** The signed-in user, as last heard from the server. */
export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error("useUser works only on the screens behind sign-in");
  return user;
}
