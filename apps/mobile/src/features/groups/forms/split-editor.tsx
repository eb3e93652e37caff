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
import { StyleSheet } from 'react-native';
import { formatMoney, formatNumber, useCommonTranslate } from '../../../i18n';
import {
  Column,
  Icon,
  ListGroup,
  ListRow,
  MIN_TARGET_SIZE,
  Row,
  SegmentedControl,
  SPACING,
  Text,
  TextButton,
  type FieldProps,
} from '../../../ui';
import { getMemberLabel } from '../members';
import { useTranslate } from '../translations';
import { ShareRow } from './share-row';
import { distributeRemainder, type SplitDraft } from './split-draft';

function SplitStatus({ split, group }: { split: Split; group: GroupDetail }): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const remainder = computeSplitRemainder(split);
  const magnitude = Math.abs(remainder);
  const amount =
    split.splitMode === 'exact'
      ? formatMoney(magnitude, group.currency)
      : tCommon('percent', { percent: formatNumber(magnitude / 100, magnitude % 100 ? 2 : 0) });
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
  const { splitMode } = draft;
  const sharesByMemberId = new Map(previewShares(split).map(({ memberId, shareMinor }) => [memberId, shareMinor]));
  const completedDraft = distributeRemainder(draft, split, members);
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
    const isPercent = splitMode === 'percent';
    return (
      <ShareRow
        key={id}
        memberName={title}
        shareText={isPercent ? shareText : undefined}
        inputLabel={t(`${splitMode}Field`, { name: title })}
        unit={isPercent ? '%' : CURRENCY_SYMBOLS[group.currency]}
        value={draft[splitMode][id] ?? ''}
        onChange={changeValue}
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
        {completedDraft && <TextButton label={t('splitRemainder')} onPress={() => onChange(completedDraft)} />}
      </Row>
      <ListGroup role="group" aria-label={t('participants')}>
        {members.map(renderMemberRow)}
      </ListGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: MIN_TARGET_SIZE, alignContent: 'center', marginRight: -SPACING.sm },
});
