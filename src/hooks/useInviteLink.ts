import { invitePageUrl, type Invite } from "@outfit-rating/contract";
import { useServices } from "../contexts/ServicesContext";
import { useUser } from "../contexts/UserContext";
import type { InviteLink } from "../services/sharing/words";

/** A link for a friend. It is made from what the device holds, so it needs no connection. */
export function useInviteLink(withCode: boolean, challenge: Omit<Invite, "code"> = {}): InviteLink {
  const { serverUrl } = useServices();
  const { publicUrl, referralCode } = useUser();
  const code = withCode ? referralCode : undefined;
  return { code, url: invitePageUrl(publicUrl ?? serverUrl, { ...challenge, code }) };
}
