import { act, renderHook } from "@testing-library/react-native";
import { useCountUp } from "./useCountUp";

jest.unmock("./useCountUp");
jest.useFakeTimers();

test("rises from 0, and ends exactly on its target", () => {
  const { result } = renderHook(() => useCountUp(78));
  expect(result.current).toBe(0);
  act(() => jest.advanceTimersByTime(300));
  expect(result.current).toBeGreaterThan(0);
  expect(result.current).toBeLessThan(78);
  act(() => jest.advanceTimersByTime(1000));
  expect(result.current).toBe(78);
});
