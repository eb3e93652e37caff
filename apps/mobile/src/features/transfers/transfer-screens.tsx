import { TRANSFER_KINDS, TRANSFER_TYPES, type Movement, type TransferKind } from '@libreta/domain';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormLoader, IconTile, ListGroup, ListRow, ModalScreen, Text, useColors, type IconName } from '../../ui';
import { useStoredMovement } from '../movements';
import { ExchangeForm } from './exchange-form';
import { FundAmountForm } from './fund-amount-form';
import { SingleAmountForm } from './single-amount-form';
import { useTranslate } from './translations';

const KIND_ICONS: Record<TransferKind, IconName> = {
  exchange: 'swap-horizontal-outline',
  withdrawal: 'wallet-outline',
  adjustment: 'options-outline',
};

function TransferMenu(): ReactNode {
  const t = useTranslate();
  const { brandText } = useColors();
  return (
    <ModalScreen title={t('menuTitle')}>
      <ListGroup>
        {TRANSFER_KINDS.map((kind) => (
          <ListRow
            key={kind}
            hasChevron
            title={t(kind)}
            subtitle={t(`${kind}Description`)}
            leading={<IconTile icon={KIND_ICONS[kind]} color={brandText} />}
            onPress={() => router.setParams({ kind })}
          />
        ))}
      </ListGroup>
      <Text variant="footnote" color="textSecondary">
        {t('menuNote')}
      </Text>
    </ModalScreen>
  );
}

export function NewTransferScreen(): ReactNode {
  const { kind } = useLocalSearchParams();
  if (kind === 'exchange') return <ExchangeForm />;
  if (kind === 'withdrawal') return <SingleAmountForm />;
  return kind === 'adjustment' ? <FundAmountForm /> : <TransferMenu />;
}

function renderEditForm(movement: Movement): ReactNode {
  const kind = TRANSFER_KINDS.find((candidate) => TRANSFER_TYPES[candidate].includes(movement.type));
  if (!kind) return <Redirect href={`/movements/${movement.id}`} />;
  return kind === 'exchange' ? <ExchangeForm movement={movement} /> : <SingleAmountForm movement={movement} />;
}

export function EditTransferScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <FormLoader title={useTranslate()('menuTitle')} query={useStoredMovement(id)}>
      {renderEditForm}
    </FormLoader>
  );
}
