import {
  amountDraftField,
  applyExchangeEdit,
  createExchangeDraft,
  EXCHANGE_TYPES_BY_FUND,
  getFundChange,
  movementSchema,
  parseAmountOrZero,
  type ExchangeField,
  type Movement,
} from '@libreta/domain';
import type { ReactNode } from 'react';
import { useAccount, useRecordId, useToday } from '../../state';
import {
  AmountField,
  AmountInput,
  Column,
  ListGroup,
  Row,
  SegmentedControl,
  SwitchRow,
  useFontScale,
  useForm,
  type FieldProps,
} from '../../ui';
import { saveMovement } from '../movements';
import { AvailableAmount } from './available-amount';
import { TransferFormScreen } from './transfer-form-screen';
import { useTranslate } from './translations';

/** The widths, at a font scale of 1, below which the two fields stack. */
const PESOS_FIELD_WIDTH = 162;
const RATE_FIELD_WIDTH = 106;

const DIRECTIONS = ['increase', 'decrease'] as const;
const formSchema = movementSchema
  .pick(['date', 'note'])
  .shape({ usdAmount: amountDraftField, arsAmount: amountDraftField });

export function ExchangeForm({ movement }: { movement?: Movement }): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const today = useToday();
  const fontScale = useFontScale();
  const id = useRecordId(movement?.id);
  const form = useForm({
    schema: formSchema,
    initialValues: {
      ...getFundChange(movement?.type ?? 'usd_purchase'),
      ...createExchangeDraft(movement?.amountMinor, movement?.counterAmountMinor),
      date: movement?.date ?? today,
      note: movement?.note ?? '',
    },
    onSubmit: (values) =>
      saveMovement(account, {
        id,
        type: EXCHANGE_TYPES_BY_FUND[values.fund][values.direction],
        currency: 'USD',
        amountMinor: parseAmountOrZero(values.usdAmount),
        counterAmountMinor: parseAmountOrZero(values.arsAmount),
        date: values.date,
        note: values.note.trim(),
        createdAt: movement?.createdAt,
      }),
  });
  const { fund, direction, usdAmount, arsAmount } = form.values;
  const getLinkedFieldProps = (name: ExchangeField): FieldProps<string> => ({
    ...form.getFieldProps(name),
    onChange: (text) => form.setValues(applyExchangeEdit(form.values, name, text)),
  });
  const usdField = getLinkedFieldProps('usdAmount');
  const arsField = getLinkedFieldProps('arsAmount');
  const rateField = getLinkedFieldProps('rate');
  const usdMinor = parseAmountOrZero(usdAmount);
  const operation = direction === 'increase' ? 'purchase' : 'sale';

  return (
    <TransferFormScreen
      form={form}
      movement={movement}
      title={t('exchange')}
      saveLabel={t(`${operation}Save`)}
      amountMinor={usdMinor}
      currency="USD"
    >
      <SegmentedControl
        label={t('operation')}
        options={DIRECTIONS.map((value) => ({ value, label: t(value === 'increase' ? 'purchase' : 'sale') }))}
        {...form.getFieldProps('direction')}
      />
      <AmountInput autoFocus={!movement} label={t('dollars')} currency="USD" {...usdField} />
      <Row isWrapping gap="md" style={{ alignItems: 'flex-start' }}>
        <Column style={{ flexGrow: 3, flexShrink: 1, flexBasis: PESOS_FIELD_WIDTH * fontScale }}>
          <AmountField label={t(`${operation}Pesos`)} {...arsField} />
        </Column>
        <Column style={{ flexGrow: 2, flexShrink: 1, flexBasis: RATE_FIELD_WIDTH * fontScale }}>
          <AmountField label={t('rate')} {...rateField} />
        </Column>
      </Row>
      <ListGroup>
        <SwitchRow
          icon="wallet-outline"
          label={t(`${operation}Savings`)}
          value={fund === 'savings'}
          onChange={(usesSavings) => form.setValues({ fund: usesSavings ? 'savings' : 'balance' })}
        />
      </ListGroup>
      <AvailableAmount
        movement={movement}
        {...(operation === 'purchase'
          ? { fund: 'balance', currency: 'ARS', amountMinor: parseAmountOrZero(arsAmount), onUseAll: arsField.onChange }
          : { fund, currency: 'USD', amountMinor: usdMinor, onUseAll: usdField.onChange })}
      />
    </TransferFormScreen>
  );
}
