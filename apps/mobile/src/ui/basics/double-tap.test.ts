import { expect, it, onTestFinished, vi } from 'vitest';
import { detectDoubleTap } from './double-tap';

it('detects a tap within 400 ms of the previous one and at its position', () => {
  const clockSpy = vi.spyOn(performance, 'now');
  onTestFinished(() => clockSpy.mockRestore());
  const sendTap = (timeMs, pageY, browserFields) => {
    clockSpy.mockReturnValue(timeMs);
    return detectDoubleTap({ pageX: 40, pageY, ...browserFields });
  };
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
