import { OCCASION_LABELS, VOICE_LABELS, type Check, type Occasion, type Voice } from "@outfit-rating/contract";
import type { Locator, Page } from "playwright-core";
import type { TestClient, TestServer } from "../../server/src/testing";
import { drawnPhoto } from "./environment";

type PhotoFile = { name: string; mimeType: string; buffer: Buffer };
type Choice = { occasion?: Occasion; voice?: Voice };

/** One person using the app in one browser profile. Its locators match only what is on the screen. */
export class Visit {
  /** Uncaught errors, and requests that left the app's origin. A test must end with none. */
  readonly problems: string[] = [];
  /** Each call to the backend so far, such as "POST /media". */
  readonly calls: string[] = [];

  constructor(
    readonly page: Page,
    private readonly server: TestServer,
    private readonly client: TestClient | null,
  ) {
    page.on("pageerror", (error) => this.problems.push(`Page error: ${error.message}`));
    // Playwright intercepts file choosers only while someone listens, and a tap can beat a listener that was just added.
    page.on("filechooser", () => {});
    page.context().on("request", (request) => {
      const { protocol, origin, pathname } = new URL(request.url());
      if (!protocol.startsWith("http")) return;
      if (origin !== server.url) this.problems.push(`Request to ${request.url()}`);
      else if (request.resourceType() === "fetch") this.calls.push(`${request.method()} ${pathname}`);
    });
  }

  /** The same account, seen through the API. */
  get user(): TestClient {
    if (!this.client) throw new Error("This visit began signed out");
    return this.client;
  }

  role(role: Parameters<Page["getByRole"]>[0], name?: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  async tap(button: string | RegExp): Promise<void> {
    await this.role("button", button).last().click();
  }

  async openTab(name: "Home" | "History" | "Stats"): Promise<void> {
    await this.role("tab", name).click();
  }

  /** From Welcome to Onboarding, or to Home for a known address. */
  async signIn(email: string): Promise<void> {
    await this.role("textbox", "E-mail").fill(email);
    await this.tap("Send code");
    await this.role("textbox", "Code").waitFor();
    await this.role("textbox", "Code").fill(this.server.codeFor(email));
  }

  /** Presses `button`, and answers the file chooser that it opens. */
  async choosePhoto(photo?: Buffer | PhotoFile, button: string | RegExp = "Choose from gallery"): Promise<void> {
    const content = photo ?? (await drawnPhoto());
    const [chooser] = await Promise.all([this.page.waitForEvent("filechooser"), this.tap(button)]);
    await chooser.setFiles(
      Buffer.isBuffer(content) ? { name: "photo.jpg", mimeType: "image/jpeg", buffer: content } : content,
    );
  }

  /** On Occasion & voice. It does not wait for the answer. */
  async submit({ occasion = "work", voice }: Choice = {}): Promise<void> {
    await this.role("radio", OCCASION_LABELS[occasion]).click();
    if (voice) await this.role("radio", VOICE_LABELS[voice]).click();
    await this.tap("Submit");
  }

  /** Runs `action`, waits for the Result that it leads to, and gives the check as the server sent it. */
  async resultOf(action: () => Promise<void>): Promise<Check> {
    const [response] = await Promise.all([
      this.page.waitForResponse((reply) => reply.url().endsWith("/checks") && reply.request().method() === "POST"),
      action(),
    ]);
    if (!response.ok()) throw new Error(`POST /checks answered ${response.status()}: ${await response.text()}`);
    const check: Check = await response.json();
    await this.role("img", `Score ${check.totalScore} out of 100`).waitFor();
    await this.role("heading", "How this is scored").waitFor();
    return check;
  }

  /** From Home or a Result, through the gallery, to a new Result. */
  async runCheck({ photo, ...choice }: Choice & { photo?: Buffer | PhotoFile } = {}): Promise<Check> {
    await this.tap(/^Check (outfit|another)$/);
    await this.choosePhoto(photo);
    return this.resultOf(() => this.submit(choice));
  }
}
