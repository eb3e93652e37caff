import type { Currency, Movement } from '@libreta/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { formatLabelWithAmount, useCommonTranslate } from '../../i18n';
import { useAccount, useToday } from '../../state';
import {
  confirmDestructiveAction,
  DateRow,
  FormScreen,
  ListGroup,
  TextRow,
  type FieldProps,
  type FormStatus,
} from '../../ui';
import { deleteMovement } from '../movements';
import { useTranslate } from './translations';

interface TransferFormScreenProps extends PropsWithChildren {
  form: FormStatus & { getFieldProps: (name: 'note' | 'date') => FieldProps<string> };
  /** The movement being edited. */
  movement?: Movement;
  title: string;
  saveLabel: string;
  /** Repeated on the save button; zero while the typed amount is invalid. */
  amountMinor: number;
  currency: Currency;
}

/** Adds to `children` what every stored transfer has: a note, a date, and the save and delete buttons. */
export function TransferFormScreen({
  form,
  movement,
  title,
  saveLabel,
  amountMinor,
  currency,
  children,
}: TransferFormScreenProps): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const account = useAccount();
  const confirmAndDelete = async (id: string): Promise<unknown> =>
    (await confirmDestructiveAction({ title: t('deleteTitle'), message: t('deleteMessage') })) &&
    deleteMovement(account, id);
  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel={formatLabelWithAmount(saveLabel, amountMinor, currency)}
      onDelete={movement && (() => confirmAndDelete(movement.id))}
    >
      {children}
      <ListGroup>
        <TextRow icon="create-outline" label={tCommon('noteOptional')} {...form.getFieldProps('note')} />
        <DateRow label={tCommon('date')} today={useToday()} {...form.getFieldProps('date')} />
      </ListGroup>
    </FormScreen>
  );
}
