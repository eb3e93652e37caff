/** Offers `text` to other apps. It resolves to `unavailable` where the platform has no share sheet. */
export type ShareText = (text: string) => Promise<'presented' | 'unavailable'>;
