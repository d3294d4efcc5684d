import { domainToASCII, domainToUnicode } from "node:url";

const withDomain = (email: string, convert: (domain: string) => string): string =>
  email.replace(/[^@]*$/, (domain) => convert(domain) || domain);

/** How an address is stored and compared. A domain such as müller.de has two spellings, and browsers send either. */
export const canonicalAddress = (email: string): string => withDomain(email, domainToASCII);

export const readableAddress = (email: string): string => withDomain(email, domainToUnicode);

/** What the addresses that reach one inbox have in common: no +tag, and at Gmail no dots. */
export function mailboxOf(email: string): string {
  const untagged = email.replace(/\+[^@]*/, "");
  const atGmail = /^(.*)@(?:gmail|googlemail)\.com$/.exec(untagged)?.[1];
  return atGmail ? `${atGmail.replaceAll(".", "")}@gmail.com` : untagged;
}
