import {
  CATEGORY_KINDS,
  MOVEMENT_TYPE_LABELS,
  parseAmountOrZero,
  TEMPLATE_TYPES,
  type Movement,
} from '@libreta/domain';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { formatLabelWithAmount, useCommonTranslate, useLanguage } from '../../i18n';
import { useToday } from '../../state';
import {
  AmountInput,
  Button,
  Column,
  DateRow,
  FormLoader,
  FormScreen,
  getFormFields,
  LargeAmount,
  ListGroup,
  ModalScreen,
  Notice,
  SegmentedControl,
  Text,
  TextRow,
} from '../../ui';
import { CategoryPicker } from '../categories';
import { DebtFields } from '../debts';
import { PostingNotice, REPEAT_MODES, RepeatFields, RuleLinkRow } from '../recurring';
import { getMovementPath, isEditableMovement } from './movement-path';
import { useStoredMovement } from './queries';
import { useTranslate } from './translations';
import { useMovementForm, type MovementFormOptions } from './use-movement-form';

function MovementForm(options: MovementFormOptions): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const today = useToday();
  const language = useLanguage();
  const { movement } = options;
  const { form, isNewDebt, rule, confirmAndDelete } = useMovementForm(options);
  const { type, amount, currency, repeat } = form.values;
  const fields = getFormFields(form);
  const categoryKind = CATEGORY_KINDS.find((kind) => kind === type);
  const types = movement && movement.type !== 'debt' ? CATEGORY_KINDS : TEMPLATE_TYPES;
  const saveLabel = t('save', { type: MOVEMENT_TYPE_LABELS[type][language].toLowerCase() });
  return (
    <FormScreen
      form={form}
      title={t(movement ? 'editMovement' : 'newMovement')}
      submitLabel={formatLabelWithAmount(saveLabel, parseAmountOrZero(amount), currency)}
      notice={rule && <PostingNotice rule={rule} />}
      onDelete={confirmAndDelete}
    >
      <SegmentedControl
        label={t('type')}
        options={types.map((value) => ({ value, label: MOVEMENT_TYPE_LABELS[value][language] }))}
        value={type}
        onChange={(newType) =>
          form.setValues({ type: newType, categoryId: null, repeat: repeat === 'installments' ? 'none' : repeat })
        }
      />
      <AmountInput
        autoFocus={!movement}
        label={repeat === 'installments' ? t('purchaseTotal') : undefined}
        currency={currency}
        onCurrencyChange={fields.currency.onChange}
        {...fields.amount}
      />
      {categoryKind && <CategoryPicker kind={categoryKind} {...fields.categoryId} />}
      {isNewDebt ? (
        <DebtFields isNew fields={fields} />
      ) : (
        <ListGroup>
          <TextRow icon="create-outline" label={tCommon('noteOptional')} {...fields.note} />
          <DateRow label={tCommon('date')} today={today} {...fields.date} />
          {movement?.recurringRuleId ? (
            <RuleLinkRow ruleId={movement.recurringRuleId} installmentLabel={movement.installmentLabel} />
          ) : (
            <RepeatFields fields={fields} canUseInstallments={type === 'expense'} />
          )}
        </ListGroup>
      )}
    </FormScreen>
  );
}

function GroupShare({ movement }: { movement: Movement }): ReactNode {
  const t = useTranslate();
  return (
    <ModalScreen
      title={t('groupShare')}
      footer={<Button label={t('openGroup')} onPress={() => router.replace(getMovementPath(movement))} />}
    >
      <Column>
        <Text color="textSecondary">{movement.note}</Text>
        <LargeAmount amountMinor={movement.amountMinor} currency={movement.currency} />
      </Column>
      <Notice message={t('groupShareMessage')} />
    </ModalScreen>
  );
}

export function NewMovementScreen(): ReactNode {
  const parameters = useLocalSearchParams();
  const repeat = REPEAT_MODES.find((mode) => mode === parameters.repeat);
  const type = repeat === 'installments' ? 'expense' : TEMPLATE_TYPES.find((value) => value === parameters.type);
  return <MovementForm initialType={type} initialRepeat={repeat} />;
}

export function EditMovementScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <FormLoader title={useTranslate()('editMovement')} query={useStoredMovement(id)}>
      {(movement) => {
        if (movement.groupId) return <GroupShare movement={movement} />;
        return isEditableMovement(movement) ? (
          <MovementForm movement={movement} />
        ) : (
          <Redirect href={getMovementPath(movement)} />
        );
      }}
    </FormLoader>
  );
}
