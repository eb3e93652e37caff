import type { ReactNode } from 'react';
import { useCommonTranslate } from '../i18n';
import { browserPage } from '../platform/browser-page';
import { LoadingIndicator, Notice, useIsLoadingSlow } from '../ui';

const NOTICE_DELAY_MS = 6_000;

/** Shown while the database opens. On web that lasts for as long as the tab that hosts SQLite is suspended. */
export function OpeningIndicator(): ReactNode {
  const t = useCommonTranslate();
  const isSlow = useIsLoadingSlow(Boolean(browserPage), NOTICE_DELAY_MS);
  return (
    <>
      <LoadingIndicator />
      {isSlow && <Notice message={t('openingSlow')} />}
    </>
  );
}
