import { act, renderHook } from "@testing-library/react-native";
import { useCountUp } from "./useCountUp";

jest.unmock("./useCountUp");
jest.useFakeTimers();

test("rises from 0, and ends exactly on its target, and moves on from there to the next", () => {
  const { result, rerender } = renderHook(useCountUp, { initialProps: 78 });
  expect(result.current).toBe(0);
  act(() => jest.advanceTimersByTime(300));
  expect(result.current).toBeGreaterThan(0);
  expect(result.current).toBeLessThan(78);
  act(() => jest.advanceTimersByTime(1000));
  expect(result.current).toBe(78);

  rerender(84);
  act(() => jest.advanceTimersByTime(100));
  expect([result.current > 78, result.current < 84]).toEqual([true, true]);
  act(() => jest.advanceTimersByTime(1000));
  expect(result.current).toBe(84);
});
