import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Chip, getLinkProps, Row, useScaledWidth } from '../../ui';
import { useTranslate } from './translations';

const LINKS = [
  { name: 'movements', icon: 'receipt-outline' },
  { name: 'metrics', icon: 'pie-chart-outline' },
  { name: 'debts', icon: 'swap-vertical-outline' },
] as const;

/** In a narrower window the Spanish labels share one row only without their icons. */
const ICONS_MIN_WINDOW_WIDTH = 390;

/** On a phone, the links that a wide window has in its sidebar. */
export function MoneyLinks(): ReactNode {
  const t = useTranslate();
  const hasIcons = useWindowDimensions().width >= useScaledWidth(ICONS_MIN_WINDOW_WIDTH);
  return (
    <Row isWrapping gap="sm">
      {LINKS.map(({ name, icon }) => (
        <Chip
          key={name}
          icon={hasIcons ? icon : undefined}
          label={t(name)}
          containerStyle={styles.link}
          {...getLinkProps(`/${name}`)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ link: { flexGrow: 1 } });
