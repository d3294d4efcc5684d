import { z } from "zod";

export const capabilitiesSchema = z.object({
  codeInLog: z.boolean().describe("Sign-in codes go to the server's log, not to a mailbox"),
  apple: z.boolean(),
  google: z.boolean(),
  purchases: z.boolean().describe("Whether this server can verify a receipt"),
});
export type Capabilities = z.infer<typeof capabilitiesSchema>;
