import { DEBT_DIRECTIONS } from '@libreta/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { useCommonTranslate } from '../../i18n';
import { useToday } from '../../state';
import { DateRow, ListGroup, SegmentedControl, SwitchRow, TextField, TextRow, type FormFields } from '../../ui';
import { ReminderPermissionNotice } from '../reminders';
import type { DebtValues } from './debt-values';
import { useTranslate } from './translations';

interface DebtFieldsProps extends PropsWithChildren {
  fields: FormFields<DebtValues>;
  isNew?: boolean;
}

/** The fields of a debt below its amount. `children` are further rows. */
export function DebtFields({ fields, isNew, children }: DebtFieldsProps): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const today = useToday();
  const { direction, dueDate } = fields;
  return (
    <>
      <SegmentedControl
        label={t('direction')}
        options={DEBT_DIRECTIONS.map((value) => ({ value, label: t(value) }))}
        {...direction}
      />
      <TextField label={t(`${direction.value}_counterpart`)} autoCapitalize="words" {...fields.counterpart} />
      <ListGroup>
        <TextRow icon="create-outline" label={tCommon('noteOptional')} {...fields.note} />
        <DateRow label={tCommon('date')} today={today} {...fields.date} />
        <DateRow
          label={t('dueDate')}
          today={today}
          emptyText={t('noDueDate')}
          onClear={() => dueDate.onChange(null)}
          {...dueDate}
        />
        {isNew && (
          <SwitchRow
            icon="cash-outline"
            label={t('moneyMovesNow')}
            subtitle={t(`${direction.value}_hint`)}
            {...fields.hasLoanMovement}
          />
        )}
        {children}
      </ListGroup>
      {dueDate.value !== null && <ReminderPermissionNotice />}
    </>
  );
}
