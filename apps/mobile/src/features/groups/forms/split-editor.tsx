import {
  computeSplitRemainder,
  CURRENCY_SYMBOLS,
  previewShares,
  SPLIT_MODES,
  type GroupDetail,
  type NamedMember,
  type Split,
} from '@libreta/domain';
import type { ReactNode } from 'react';
import { formatMoney, formatNumber, translateError } from '../../../i18n';
import {
  Column,
  defineStyles,
  Icon,
  ListGroup,
  ListRow,
  MIN_TARGET_SIZE,
  PlainInput,
  RADII,
  Row,
  SegmentedControl,
  SPACING,
  Text,
  TextButton,
  useAmountInputProps,
  type FieldProps,
} from '../../../ui';
import { getMemberLabel } from '../members';
import { useTranslate } from '../translations';
import { findShareTextErrorCode, type SplitDraft } from './split-draft';

/** Longer text is drawn smaller, so that the largest amount fits the input. */
const MAX_FULL_SIZE_LENGTH = 10;

function ShareInput({ label, unit, ...field }: FieldProps<string> & { label: string; unit: string }): ReactNode {
  const styles = useStyles();
  const inputProps = useAmountInputProps(field);
  return (
    <PlainInput
      {...inputProps}
      label={label}
      placeholder={unit}
      style={[styles.input, inputProps.value.length > MAX_FULL_SIZE_LENGTH && styles.compactInput]}
    />
  );
}

function SplitStatus({ split, group }: { split: Split; group: GroupDetail }): ReactNode {
  const t = useTranslate();
  const remainder = computeSplitRemainder(split);
  const magnitude = Math.abs(remainder);
  const amount =
    split.splitMode === 'exact'
      ? formatMoney(magnitude, group.currency)
      : `${formatNumber(magnitude / 100, magnitude % 100 ? 2 : 0)}%`;
  const remainderKey = remainder > 0 ? 'remainderLeft' : remainder < 0 ? 'remainderOver' : 'fullyAssigned';
  return (
    <Text
      role="status"
      aria-live="polite"
      variant="secondary"
      weight="semibold"
      color={remainder < 0 ? 'danger' : 'textSecondary'}
    >
      {split.splitMode === 'equal'
        ? t('participantCount', { count: split.participants.length })
        : t(remainderKey, { amount })}
    </Text>
  );
}

interface SplitEditorProps extends FieldProps<SplitDraft> {
  group: GroupDetail;
  members: NamedMember[];
  /** What `value` currently means. */
  split: Split;
}

export function SplitEditor({ group, members, split, value: draft, onChange }: SplitEditorProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { splitMode } = draft;
  const sharesByMemberId = new Map(previewShares(split).map(({ memberId, shareMinor }) => [memberId, shareMinor]));
  const areAllIncluded = sharesByMemberId.size === members.length;

  const renderMemberRow = ({ id }: NamedMember): ReactNode => {
    const title = getMemberLabel(group, id);
    const isIncluded = sharesByMemberId.has(id);
    const shareText = isIncluded ? formatMoney(sharesByMemberId.get(id) ?? 0, group.currency) : undefined;
    const changeValue = (value: boolean | string): void =>
      onChange({ ...draft, [splitMode]: { ...draft[splitMode], [id]: value } });
    if (splitMode === 'equal') {
      return (
        <ListRow
          key={id}
          role="checkbox"
          aria-checked={isIncluded}
          title={title}
          leading={
            <Icon
              name={isIncluded ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isIncluded ? 'brandText' : 'textTertiary'}
            />
          }
          value={shareText}
          onPress={() => changeValue(!isIncluded)}
        />
      );
    }
    const text = draft[splitMode][id] ?? '';
    const errorCode = findShareTextErrorCode(text);
    const error = errorCode && translateError({ code: errorCode });
    const isPercent = splitMode === 'percent';
    return (
      <ListRow
        key={id}
        title={title}
        subtitle={error ?? (isPercent ? shareText : undefined)}
        subtitleColor={error ? 'danger' : undefined}
        trailingControl={
          <ShareInput
            label={t(`${splitMode}Field`, { name: title })}
            unit={isPercent ? '0%' : `${CURRENCY_SYMBOLS[group.currency]} 0`}
            value={text}
            error={error}
            onChange={changeValue}
          />
        }
      />
    );
  };

  return (
    <Column>
      <SegmentedControl
        label={t('split')}
        options={SPLIT_MODES.map((mode) => ({ value: mode, label: t(mode) }))}
        value={splitMode}
        onChange={(mode) => onChange({ ...draft, splitMode: mode })}
      />
      <Row isSpread isWrapping style={styles.status}>
        <SplitStatus split={split} group={group} />
        {splitMode === 'equal' && (
          <TextButton
            label={t(areAllIncluded ? 'selectNone' : 'selectAll')}
            onPress={() => onChange({ ...draft, equal: {}, isIncludedByDefault: !areAllIncluded })}
          />
        )}
      </Row>
      <ListGroup role="group" aria-label={t('participants')}>
        {members.map(renderMemberRow)}
      </ListGroup>
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  status: { minHeight: MIN_TARGET_SIZE, alignContent: 'center' },
  input: {
    width: 128,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.segment,
    backgroundColor: colors.surfaceMuted,
    textAlign: 'right',
  },
  compactInput: { fontSize: 13 },
}));
