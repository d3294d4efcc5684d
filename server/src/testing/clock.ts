import type { DurationLike } from "luxon";
import { later } from "../calendar";

/** A clock that keeps ticking from wherever a test puts it. */
export class TestClock {
  private offsetMs = 0;

  now = (): Date => new Date(Date.now() + this.offsetMs);

  set(instant: Date | string): void {
    this.offsetMs = new Date(instant).getTime() - Date.now();
  }

  advance(duration: DurationLike): void {
    this.set(later(this.now(), duration));
  }
}
