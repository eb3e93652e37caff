/** The Vibration API gives a buzz and no haptic tick, so the web app stays silent. */
export function playHaptic(): void {}
