import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { CHIP_STYLE, defineStyles, Icon, Text, Touchable } from '../../ui';
import { useTranslate } from './translations';

/** Opens the choice of transfers from the Dashboard's lime header. */
export function TransferMenuButton(): ReactNode {
  const t = useTranslate();
  return (
    <Touchable aria-label={t('menuTitle')} style={useStyles().button} onPress={() => router.push('/transfers/new')}>
      <Icon name="swap-horizontal-outline" size={17} color="textOnBrand" />
      <Text variant="footnote" weight="semibold" color="textOnBrand" maxFontSizeMultiplier={1.3}>
        {t('menuButton')}
      </Text>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  button: { ...CHIP_STYLE, backgroundColor: colors.headerControl },
}));
