import { expect, it, vi } from 'vitest';
import { createPreloader } from './preloader';

it('hands out the preloaded value once', async () => {
  let loadCount = 0;
  const preloader = createPreloader(() => Promise.resolve(++loadCount));
  preloader.preloadValue();
  await Promise.resolve();
  expect(await preloader.takeValue()).toBe(1);
  expect(await preloader.takeValue()).toBe(2);
});

it('loads again after a failed preload', async () => {
  const loadValue = vi.fn().mockRejectedValueOnce(new Error('Simulated network failure')).mockResolvedValue('loaded');
  const preloader = createPreloader(loadValue);
  preloader.preloadValue();
  expect(await preloader.takeValue()).toBe('loaded');
});
