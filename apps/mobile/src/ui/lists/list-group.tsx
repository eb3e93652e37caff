import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { TextButton, type Action } from '../basics/buttons';
import { Row } from '../basics/stack';
import { Text } from '../basics/text';
import { defineStyles } from '../theme/theme';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../theme/tokens';

export function Separator(): ReactNode {
  return <View style={useStyles().separator} />;
}

/** A rounded surface with a hairline between its children. */
export function ListGroup({ children, ...props }: ViewProps): ReactNode {
  return (
    <View {...props} style={useStyles().group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Separator />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useStyles().card, style]} />;
}

export function Section({ title, action, children }: PropsWithChildren<{ title: string; action?: Action }>): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <Row isSpread isWrapping style={styles.sectionHeader}>
        <Text variant="heading" headingLevel={2} style={styles.sectionTitle}>
          {title}
        </Text>
        {action && (
          <TextButton {...action} aria-label={`${action.label}: ${title}`} containerStyle={styles.sectionAction} />
        )}
      </Row>
      {children}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  separator: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
  group: { borderRadius: RADII.list, backgroundColor: colors.surface, overflow: 'hidden' },
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card, backgroundColor: colors.surface },
  sectionHeader: { alignContent: 'center', columnGap: SPACING.lg, minHeight: MIN_TARGET_SIZE, marginTop: -SPACING.sm },
  sectionTitle: { flexShrink: 1, paddingVertical: SPACING.sm },
  sectionAction: { marginHorizontal: -SPACING.sm },
}));
