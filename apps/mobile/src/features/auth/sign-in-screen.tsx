import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { Image, ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logo from '../../../assets/logo.png';
import { browserPage } from '../../platform/browser-page';
import { Button } from '../../ui/basics/buttons';
import { Column, Row } from '../../ui/basics/stack';
import { Text } from '../../ui/basics/text';
import { Notice } from '../../ui/feedback/notice';
import { defineStyles, useScaledWidth } from '../../ui/theme/theme';
import { MAX_HEADER_FONT_SCALE, RADII, SPACING } from '../../ui/theme/tokens';
import { useTranslate } from './translations';

const BENEFIT_KEYS = ['money', 'groups', 'offline'] as const;
const TWO_COLUMN_MIN_WIDTH = 720;
const COLUMN_WIDTH = 430;

interface SignInScreenProps {
  /** True when the server ended the previous session. */
  hasExpired?: boolean;
  footer?: ReactNode;
  onSignIn: () => Promise<void>;
}

export function SignInScreen({ hasExpired, footer, onSignIn }: SignInScreenProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useWindowDimensions().width >= useScaledWidth(TWO_COLUMN_MIN_WIDTH);
  const columnStyle = { flexShrink: 1, width: useScaledWidth(COLUMN_WIDTH) };
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');
  useEffect(() => browserPage?.setTitle('Libreta'), []);

  const signIn = (): void => {
    setStatus('busy');
    onSignIn().then(
      () => setStatus('idle'),
      () => setStatus('failed'),
    );
  };

  return (
    <ScrollView role="main" contentContainerStyle={[styles.screen, isWide && styles.wideScreen]}>
      <StatusBar style="dark" />
      <Column
        gap="md"
        style={[styles.header, isWide && [styles.wideHeader, columnStyle], { paddingTop: insets.top + SPACING.xxxl }]}
      >
        <Image aria-hidden source={logo} style={styles.logo} />
        <Text variant="amount" color="textOnBrand" headingLevel={1} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          Libreta
        </Text>
        <Text variant="cardTitle" color="headerTextSecondary">
          {t('tagline')}
        </Text>
      </Column>
      <Column gap="xxl" style={[styles.body, isWide && columnStyle, { paddingBottom: insets.bottom + SPACING.xxxl }]}>
        <Column gap="md">
          {BENEFIT_KEYS.map((key) => (
            <Row key={key} gap="md">
              <Column style={styles.bullet} />
              <Text style={styles.benefit}>{t(key)}</Text>
            </Row>
          ))}
        </Column>
        {status === 'failed' && <Notice tone="danger" message={t('signInFailed')} />}
        {status !== 'failed' && hasExpired && <Notice message={t('sessionExpired')} />}
        <Button label={t('signIn')} isBusy={status === 'busy'} onPress={signIn} />
        {footer}
      </Column>
    </ScrollView>
  );
}

const useStyles = defineStyles((colors) => ({
  screen: { flexGrow: 1, backgroundColor: colors.background },
  wideScreen: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    padding: SPACING.xxl,
  },
  header: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    padding: SPACING.xxl,
    paddingBottom: SPACING.xxxl,
    borderBottomLeftRadius: 32,
    borderBottomRightRadius: 32,
    backgroundColor: colors.headerBackground,
  },
  wideHeader: { flexGrow: 0, minHeight: 480, padding: SPACING.xxxl, borderRadius: 32 },
  logo: { width: 72, height: 72, marginLeft: -SPACING.sm },
  body: { padding: SPACING.xxl, paddingTop: SPACING.xxxl },
  bullet: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: colors.brandText },
  benefit: { flex: 1 },
}));
