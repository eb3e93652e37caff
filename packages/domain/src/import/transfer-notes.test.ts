import { expect, it } from 'vitest';
import { findTransferKind } from './transfer-notes';

it.each([
  'PAGO TARJETA VISA',
  'Pago de tarjeta de crédito',
  'Pago de la tarjeta',
  'PAGO TARJ. MASTERCARD',
  'Pago mínimo Visa',
  'PAGO TC 4509',
  'DEB. AUTOM. VISA',
  'DB.TARJETA DE CREDITO',
  'CUENTA VISA NRO. 0123',
  'Pago de resumen',
  'Resumen Naranja',
  'Credit card payment',
])('recognizes %s as the payment of a credit card', (text) => {
  expect(findTransferKind(text)).toBe('card_payment');
});

it.each([
  'Pago con tarjeta Coto',
  'PAGO VISA DEBITO COTO',
  'Pago tarjeta de débito Día',
  'Pago tarjeta Visa Débito Día',
  'Pago tarjeta SUBE',
  'Compra tarjeta Visa',
  'Pago Masterclass',
  'DEBITO AUTOMATICO EDESUR',
  'Percepción RG 5617 pago tarjeta',
  'COMIS. TRANSF. CUENTA PROPIA',
])('recognizes no transfer in %s', (text) => {
  expect(findTransferKind(text)).toBeUndefined();
});
