import type { ReactNode } from 'react';
import { useCommonTranslate } from '../../i18n';
import { deviceLocation } from '../../platform/location';
import type { LocationProblem } from '../../platform/location.types';
import { Button, EmptyState, runAction, showToast } from '../../ui';
import { useTranslate } from './translations';

interface LocationProblemCardProps {
  problem: LocationProblem;
  requestAccess: () => Promise<boolean>;
}

export function LocationProblemCard({ problem, requestAccess }: LocationProblemCardProps): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { openSettings } = deviceLocation;
  const instructions = t(`${problem}${openSettings ? 'OnPhone' : 'InBrowser'}`);
  const retryRequest = async (): Promise<void> => {
    if (!(await requestAccess())) showToast(t('stillUnavailable'));
  };
  return (
    <EmptyState icon="location-outline" title={t(`${problem}Title`)} message={`${t('locationReason')} ${instructions}`}>
      {openSettings && <Button label={t('openSettings')} onPress={() => runAction(() => openSettings(problem))} />}
      <Button
        label={tCommon('retry')}
        variant={openSettings ? 'secondary' : 'primary'}
        onPress={() => runAction(retryRequest)}
      />
    </EmptyState>
  );
}
