import { CodedError } from '@libreta/domain';
import { setStringAsync } from 'expo-clipboard';
import { shareText } from '../../platform/share-text';

export async function copyText(text: string, onCopied: () => void): Promise<void> {
  if (!(await setStringAsync(text))) throw new CodedError('copy_failed', 'The clipboard refused the text');
  onCopied();
}

export async function shareOrCopyText(text: string, onCopied: () => void): Promise<void> {
  if ((await shareText(text)) === 'unavailable') await copyText(text, onCopied);
}
