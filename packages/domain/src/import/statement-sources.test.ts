import { describe, expect, it } from 'vitest';
import { splitAdjacentTables } from './adjacent-tables';
import { parseCsv } from './csv';
import { detectCurrency } from './currency-labels';
import { runToCompletion } from './incremental-task';
import { readStatement } from './statement';
import { detectColumns } from './statement-columns';
import { listTitleRows } from './statement-format';

/** Each line of `text` is a CSV row, followed by ` => ` and its expected movement or error code when it has one. */
function assertRows(text, options = {}) {
  const lines = text.split('\n').map((line) => line.trim().split(' => '));
  const table = runToCompletion(parseCsv(lines.map(([row]) => row).join('\n')));
  const columns = detectColumns(table);
  const currency = detectCurrency(listTitleRows(table, columns), 'Hoja 1') ?? 'ARS';
  const { rows, errors } = runToCompletion(readStatement(table, { ...columns, currency, timeZone: 'UTC', ...options }));
  const results = new Map([
    ...rows.map((row) => [row.rowNumber, `${row.type} ${row.currency} ${row.amountMinor / 100} ${row.note}`.trim()]),
    ...errors.map(({ rowNumber, code }) => [rowNumber, code]),
  ]);
  expect(lines.map((_, index) => results.get(index + 1))).toEqual(lines.map(([, expected]) => expected));
}

describe('bank statements', () => {
  it('keeps the description when the comments column is empty', () => {
    assertRows(`Fecha;Movimiento;Débito;Crédito;Saldo Parcial;Comentarios
      15/01/2027;COMPRA COTO;-1.200,00;0,00;800,00; => expense ARS 1200 COMPRA COTO
      16/01/2027;TRANSFERENCIA;0,00;50,00;850,00;Ana => income ARS 50 TRANSFERENCIA · Ana`);
  });

  it('reads one amount column per account', () => {
    assertRows(`;Fecha;Descripción;Referencia;Caja de Ahorro;Cuenta Corriente;Saldo
      ;15/01/2027;Compra;1234;-1.500,00;;9.000,00 => expense ARS 1500 Compra
      ;16/01/2027;Cheque;1235;;-700,00;8.300,00 => expense ARS 700 Cheque`);
  });

  it('leaves out dated balances and totals', () => {
    assertRows(`Fecha;Concepto;Importe
      31/12/2026;SALDO ANTERIOR;900.000,00 => balance_row
      15/01/2027;TOTAL ENERGIES;-100 => expense ARS 100 TOTAL ENERGIES
      31/01/2027;Total del mes;-100 => balance_row
      31/01/2027;Saldo al 31/01/2027;899.900,00 => balance_row`);
  });

  it.each([
    ['Caja de Ahorro en Dólares Nro. 4012345-6', 'expense USD 20 Pago'],
    ['Cuenta;CA U$S;4012345', 'expense USD 20 Pago'],
    ['Moneda: USD', 'expense USD 20 Pago'],
    ['Moneda: EUR', 'currency_unsupported'],
    ['Dólar blue;1450', 'expense ARS 20 Pago'],
    ['Gastos en USD;300', 'expense ARS 20 Pago'],
  ])('takes the currency from the title %s only when it describes the account', (title, expected) => {
    assertRows(`${title}\nFecha;Concepto;Importe\n15/01/2027;Pago;-20 => ${expected}`);
  });

  it('follows the currency of each section', () => {
    assertRows(`Movimientos en pesos
      Fecha;Descripción;Importe
      15/01/2027;Luz;-900 => expense ARS 900 Luz
      Movimientos en dólares
      Fecha;Descripción;Importe
      16/01/2027;Netflix;-9 => expense USD 9 Netflix
      Fecha;Descripción;Importe (€)
      17/01/2027;Museo;-5 => currency_unsupported`);
  });

  it('does not count paying the card as an income', () => {
    const text = `Fecha;Descripción;Importe $;Importe U$S
      13/01/2027;SU PAGO EN PESOS;-5.000,00; => card_payment
      13/01/2027;Pago recibido;-5.000,00; => card_payment
      13/01/2027;Pago de tarjeta;;-3,00 => card_payment
      14/01/2027;DEVOLUCION COTO;-10,00; => income ARS 10 DEVOLUCION COTO
      15/01/2027;SPOTIFY;;3,00 => expense USD 3 SPOTIFY`;
    assertRows(text, { positiveType: 'expense', currency: 'USD' });
  });

  it('tells the payment in a card’s column of credits from an income', () => {
    assertRows(`Fecha;Descripción;Débitos;Créditos
      13/01/2027;SU PAGO EN PESOS;;5000 => card_payment
      14/01/2027;Su pago factura 12;;20 => income ARS 20 Su pago factura 12
      15/01/2027;Pago recibido;;30 => income ARS 30 Pago recibido`);
  });

  it('counts neither side of an exchange or of a transfer between own accounts in the result', () => {
    assertRows(`Fecha;Concepto;Débito;Crédito
      13/01/2027;COMPRA DE DOLARES;2900; => balance_decrease ARS 2900 COMPRA DE DOLARES
      13/01/2027;Compra Moneda Extranjera;;US$ 2 => balance_increase USD 2 Compra Moneda Extranjera
      14/01/2027;DEB. COMPRA/VENTA MON. EXT.;10; => balance_decrease ARS 10 DEB. COMPRA/VENTA MON. EXT.
      15/01/2027;Venta de dólar MEP;;20 => balance_increase ARS 20 Venta de dólar MEP
      15/01/2027;Compra de U$S 200,00;30; => balance_decrease ARS 30 Compra de U$S 200,00
      16/01/2027;Transf. a cuenta propia;40; => balance_decrease ARS 40 Transf. a cuenta propia`);
  });

  it.each([
    'Percepción RG 5617 compra de dólares',
    'IMP. COMPRA MONEDA EXTRANJERA',
    'Comisión venta dólar MEP',
    'Compra en dólares Netflix',
    'COMPRA USD 20 AMAZON',
    'COMPRA DOLAR CITY',
    'Monotributo trabajo por cuenta propia',
    'Mantenimiento cuenta mismo titular',
  ])('keeps %s as an expense', (note) => {
    assertRows(`Fecha;Concepto;Importe\n15/01/2027;${note};-9 => expense ARS 9 ${note}`);
  });

  it('reads an exchange from its type, or from both amounts of a row, unless the file calls it an expense', () => {
    assertRows(`Fecha;Tipo;Concepto;Pesos;Dólares
      13/01/2027;Compra de dólares;Banco;-2900; => balance_decrease ARS 2900 Banco
      14/01/2027;Débito;Compra de dólares;-2900;2 => usd_purchase USD 2 Compra de dólares
      15/01/2027;Crédito;Venta de dólares;2900;-2 => usd_sale USD 2 Venta de dólares
      16/01/2027;Débito;Compra de dólares;-10; => balance_decrease ARS 10 Compra de dólares
      17/01/2027;Gasto;Compra de dólares;-10; => expense ARS 10 Compra de dólares`);
  });

  it('does not read an unknown type as an income where purchases are positive', () => {
    assertRows(`Fecha;Tipo;Comercio;Importe
      13/01/2027;Compra;Coto;10 => expense ARS 10 Coto
      14/01/2027;Compra;Día;20 => expense ARS 20 Día
      15/01/2027;Pago;Su pago;-500 => card_payment
      16/01/2027;Impuesto;Sellos;3 => type_unknown`);
  });
});

describe('wallet reports', () => {
  it('leaves out operations that failed', () => {
    assertRows(`Fecha de compra (date_created);Estado de la operación (status);Detalle del estado (status_detail);Monto
      15/01/2027 10:00:00;approved;accredited;-100 => expense ARS 100
      15/01/2027 10:01:00;rejected;cc_rejected_other_reason;-100 => not_completed
      15/01/2027 10:02:00;Anulada;;-100 => not_completed`);
  });

  it('leaves out the opening balance of a release report', () => {
    assertRows(`DATE,RECORD_TYPE,DESCRIPTION,NET_CREDIT_AMOUNT,NET_DEBIT_AMOUNT,GROSS_AMOUNT
      2027-01-01T00:00:00.000-03:00,initial_available_balance,,900.00,0.00,900.00 => balance_row
      2027-01-02T10:00:00.000-03:00,release,payment,95.00,0.00,100.00 => income ARS 95 payment`);
  });

  it('ignores columns of fees and taxes', () => {
    assertRows(`Fecha;Detalle;Monto de comisión;Ingresos Brutos;Impuesto a los débitos;Importe total
      15/01/2027;Venta;5;3;1;91 => income ARS 91 Venta`);
  });
});

describe('personal spreadsheets', () => {
  const options = { positiveType: 'expense' };

  it('does not read a payment by credit card as an income', () => {
    const text = `Fecha;Tipo;Qué;Monto
      15/1/27;Crédito;Zapatillas;90 => expense ARS 90 Zapatillas
      15/1/27;Débito;Súper;30 => expense ARS 30 Súper
      15/1/27;Débito;Nafta;20 => expense ARS 20 Nafta
      16/1/27;Efectivo;Pan;2 => expense ARS 2 Pan`;
    assertRows(text, options);
  });

  it('reads a column per payment method as expenses', () => {
    assertRows(`Fecha;Detalle;Efectivo;Débito;Crédito
      15/1/27;Pan;2;; => expense ARS 2 Pan
      15/1/27;Súper;;30; => expense ARS 30 Súper
      16/1/27;Zapatillas;;;90 => expense ARS 90 Zapatillas`);
  });

  it('drops no amount of a second column of expenses or of savings', () => {
    assertRows(`Fecha;Ingresos;Gastos fijos;Gastos variables;Ahorro
      15/1/27;;;50; => expense ARS 50
      15/1/27;;;;200 => saving ARS 200
      16/1/27;;100;50; => amount_conflict`);
  });

  it('recognizes a type column by its values', () => {
    assertRows('Fecha;Clase;Monto\n15/1/27;Gasto;15 => expense ARS 15\n16/1/27;Ingreso;95 => income ARS 95');
  });

  it('reads the total and not the unit price', () => {
    assertRows('Fecha;Producto;Precio;Cantidad;Total\n15/1/27;Yerba;40;3;120 => expense ARS 120 Yerba', options);
  });

  it('reads a negative expense as a refund and a negative saving as a withdrawal', () => {
    assertRows(`Fecha;Tipo;Monto
      15/1/27;Gasto;10 => expense ARS 10
      15/1/27;Gasto;20 => expense ARS 20
      16/1/27;Gasto;-5 => income ARS 5
      17/1/27;Ahorro;10 => saving ARS 10
      18/1/27;Ahorro;20 => saving ARS 20
      19/1/27;Ahorro;-5 => withdrawal ARS 5`);
  });

  it.each([
    ['Monto ($/USD)', 'ARS', 'ARS'],
    ['Monto (ARS o USD)', 'USD', 'USD'],
    ['Monto en pesos', 'USD', 'ARS'],
  ])('reads the column %s of a row in %s as %s', (header, cell, expectedCurrency) => {
    assertRows(`Fecha;Moneda;${header}\n15/1/27;${cell};-7 => expense ${expectedCurrency} 7`);
  });

  it('reads a table of incomes below one of expenses', () => {
    const text = `Fecha;Concepto;Monto
      15/1/27;Luz;10 => expense ARS 10 Luz
      ;Gas;20 => date_invalid
      Agua 15/1/27 30 => date_invalid
      INGRESOS
      Fecha;Concepto;Monto
      16/1/27;Sueldo;90 => income ARS 90 Sueldo`;
    assertRows(text, options);
  });

  it('separates tables that stand side by side', () => {
    const lines = [';Gastos;;;Ganancias;', ';Fecha;Importe;;Fecha;Importe', ';15/1/27;10;;16/1/27;90'];
    const parts = splitAdjacentTables({ name: 'Enero', table: lines.map((line) => line.split(';')) });
    expect(parts.map(({ name, table }) => [name, table[2][1]])).toEqual([
      ['Enero · Gastos', '10'],
      ['Enero · Ganancias', '90'],
    ]);
  });
});
