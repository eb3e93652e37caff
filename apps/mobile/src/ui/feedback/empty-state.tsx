import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useCommonTranslate } from '../../i18n';
import { Button } from '../basics/buttons';
import { FittedText } from '../basics/fitted-text';
import type { IconName } from '../basics/icon';
import { IconTile } from '../basics/icon-tile';
import { Column } from '../basics/stack';
import { Text } from '../basics/text';
import { Card } from '../lists/list-group';
import { useColors } from '../theme/theme';
import type { ColorToken } from '../theme/tokens';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  iconColor?: ColorToken;
  title: string;
  message: string;
}

/** `children` are the buttons that say what to do next. */
export function EmptyState({ icon, iconColor = 'brandText', title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Card>
      <IconTile icon={icon} color={useColors()[iconColor]} />
      <Column gap="xs">
        <FittedText container="card" variant="cardTitle" headingLevel={2}>
          {title}
        </FittedText>
        <Text variant="secondary" color="textSecondary">
          {message}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

/** For an unknown link or a deleted record. */
export function MissingState(): ReactNode {
  const t = useCommonTranslate();
  return (
    <EmptyState icon="compass-outline" title={t('missingTitle')} message={t('missingMessage')}>
      <Button label={t('goHome')} onPress={() => router.replace('/')} />
    </EmptyState>
  );
}
