import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback. It has no mailbox for an address that starts with "gone". */
export async function startMailServer() {
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith("gone") ? new Error(`<${address}>: no such mailbox`) : undefined),
    async onData(stream, { envelope }, done) {
      const message = await text(stream);
      if (mail.mode === "failing") return done(Object.assign(new Error("Try again later"), { responseCode: 451 }));
      mail.inbox.push({ to: envelope.rcptTo.map(({ address }) => address), message });
      if (mail.mode === "normal") done();
    },
  });
  const listener = smtp.listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = /** @type {import("node:net").AddressInfo} */ (listener.address());
  const mail = {
    url: `smtp://127.0.0.1:${port}`,
    /** Or "failing", which turns each message away for now, or "hanging", which takes it but never says so. */
    mode: "normal",
    /** @type {{ to: string[], message: string }[]} */
    inbox: [],
    lastCode: () => /Enter (\d{6})/.exec(mail.inbox.at(-1)?.message ?? "")?.[1],
    close: () => smtp.close(),
  };
  return mail;
}
