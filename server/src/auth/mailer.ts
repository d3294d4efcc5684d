import { createTransport } from "nodemailer";
import { readableAddress } from "../account/address";
import type { Settings } from "../settings";

export const CODE_LIFE_MINUTES = 10;
const MAIL_TIMEOUT_MS = 10_000;

export type SendCode = (email: string, code: string) => Promise<void>;

/** Only demo mode can lack a mail server. There the code goes to the log. */
export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): SendCode {
  if (!SMTP_URL) return async (email, code) => console.log(`Sign-in code for ${readableAddress(email)}: ${code}`);

  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: MAIL_TIMEOUT_MS,
    greetingTimeout: MAIL_TIMEOUT_MS,
    socketTimeout: MAIL_TIMEOUT_MS,
  });
  return async (email, code) => {
    await transport.sendMail({
      from: MAIL_FROM,
      to: { name: "", address: email },
      subject: `${code} is your Outfit Rating code`,
      text: [
        `Enter ${code} in Outfit Rating to sign in. It works once, for ${CODE_LIFE_MINUTES} minutes.`,
        "If you didn't ask for it, you can ignore this message.",
      ].join("\n\n"),
    });
  };
}
