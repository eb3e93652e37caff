import { CodedError } from '@libreta/domain';
import { setStringAsync } from 'expo-clipboard';
import { shareText } from '../../platform/share-text';
import { showToast } from '../../ui';
import { translate } from './translations';

export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new CodedError('copy_failed', 'setStringAsync resolved to false');
  showToast(translate('copied'));
}

export async function shareOrCopyText(text: string): Promise<void> {
  if ((await shareText(text)) === 'unavailable') await copyText(text);
}
