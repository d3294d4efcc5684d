import { expect, test, vi } from "vitest";
import { heldStep } from "../testing/scriptedStylist";
import { createStylistQueue } from "./queue";

const never = new AbortController().signal;

test("cancelled work leaves the queue at once and never runs", async () => {
  const enqueue = createStylistQueue(1, 1);
  const running = heldStep();
  const cancel = new AbortController();
  const cancelledJob = vi.fn();
  enqueue(running.step, never);
  const cancelled = enqueue(cancelledJob, cancel.signal);
  await expect(enqueue(vi.fn(), never)).rejects.toMatchObject({ code: "busy" });

  cancel.abort("gone");
  await expect(cancelled).rejects.toBe("gone");
  const next = enqueue(async () => "done", never);
  running.finish();
  expect(await next).toBe("done");
  expect(cancelledJob).not.toHaveBeenCalled();
});

test("work cancelled mid-run answers at once but keeps its place until it ends", async () => {
  const enqueue = createStylistQueue(1, 1);
  const running = heldStep();
  const cancel = new AbortController();
  const cancelled = enqueue(running.step, cancel.signal);
  await running.started;
  cancel.abort("gone");
  await expect(cancelled).rejects.toBe("gone");

  const nextJob = vi.fn(async () => "done");
  const next = enqueue(nextJob, never);
  await new Promise(setImmediate);
  expect(nextJob).not.toHaveBeenCalled();
  running.finish();
  expect(await next).toBe("done");
});
