import { afterEach, expect, it, vi } from 'vitest';
import { detectDoubleTap } from './double-tap';

function sendTap(timeMs, pageY, browserFields) {
  vi.spyOn(performance, 'now').mockReturnValue(timeMs);
  return detectDoubleTap({ pageX: 40, pageY, ...browserFields });
}

afterEach(() => vi.restoreAllMocks());

it('detects a tap within 400 ms of the previous one and at its position', () => {
  expect(sendTap(0, 100)).toBe(false);
  expect(sendTap(200, 105)).toBe(true);
  expect(sendTap(399, 100, { detail: 1, pointerType: 'touch' })).toBe(true);
  expect(sendTap(400, 100)).toBe(false);
  expect(sendTap(500, 164), 'the next row').toBe(false);
});

it("follows the browser's click count for a mouse and a keyboard", () => {
  const results = [1, 1, 2, 0].map((detail) => detectDoubleTap({ pageX: 0, pageY: 0, detail }));
  expect(results).toEqual([false, false, true, false]);
});

it('accepts a steady series of clicks from the third on, but not a triple click', () => {
  const sendClicks = (timesMs) => timesMs.map((timeMs, index) => sendTap(timeMs, 100, { detail: index + 1 }));
  expect(sendClicks([1_000, 1_450, 1_900, 2_350])).toEqual([false, true, false, false]);
  expect(sendClicks([5_000, 5_150, 5_300])).toEqual([false, true, true]);
});
