import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseStatement } from '../index';
import { parseCsv } from './csv';
import { runToCompletion } from './incremental-task';
import { readStatement } from './statement';
import { detectColumns } from './statement-columns';

function readLines(lines, options = {}) {
  const table = runToCompletion(parseCsv(lines.join('\n')));
  const defaults = { currency: 'ARS', timeZone: 'America/Argentina/Buenos_Aires' };
  return runToCompletion(readStatement(table, { ...detectColumns(table), ...defaults, ...options }));
}

function listSignedAmounts(lines, options) {
  const { rows, errors } = readLines(lines, options);
  expect(errors).toEqual([]);
  return rows.map(({ type, amountMinor }) => (type === 'income' ? amountMinor : -amountMinor));
}

describe('layouts', () => {
  it('reads a wallet statement below its summary', () => {
    const text = [
      '\uFEFFINITIAL_BALANCE;CREDITS;DEBITS;FINAL_BALANCE',
      '0,00;9.000,00;-850,50;8.149,50',
      '',
      'RELEASE_DATE;TRANSACTION_TYPE;REFERENCE_ID;TRANSACTION_NET_AMOUNT;PARTIAL_BALANCE',
      '04-02-2027;"Transferencia recibida; Ana";71;9.000,00;9.000,00',
      '2027-02-05T22:30:00.000-03:00;Pago Kiosco;72;-850,50;8.149,50',
    ].join('\r\n');
    expect(parseStatement(text)).toEqual({
      rows: [
        { date: '2027-02-04', type: 'income', amountMinor: 900_000, note: 'Transferencia recibida; Ana' },
        { date: '2027-02-05', type: 'expense', amountMinor: 85_050, note: 'Pago Kiosco' },
      ],
      errors: [],
    });
  });

  it.each([
    ['Fecha;Descripción;Débitos;Créditos;Saldo', '15/01/2027;Luz;1234,5;0;1', '16/01/2027;Sueldo;;"2.000,00";2'],
    ['Fecha;Movimiento;Débito;Crédito', '15/01/2027;Luz;-1.234,50;0,00', '16/01/2027;Sueldo;-;2.000'],
    ['Date,Type,Amount', '2027-01-15,DEBIT,"1,234.50"', '2027-01-16,credit,2000'],
    ['Día;Ingreso/Egreso;Monto', '15/1/27;Egreso;$ 1.234,50', '16/1/27;Ingreso;$ 2.000'],
    ['Fecha;Gasto;Importe', '15/1/27;Luz;(1.234,50)', '16/1/27;Sueldo;+2000'],
    ['Fecha;Tipo de pago;Importe', '15/1/27;Crédito;1.234,50-', '16/1/27;Débito;2000'],
    ['Fecha;Fecha valor;Valor de la compra;Monto neto', '15/1/27;x;-1300;−1234,5', '16/1/27;x;2100;2000'],
    ['15/01/2027;Luz;-1234,50', '16/01/2027;Sueldo;2000', ''],
  ])('reads the layout %s', (...lines) => {
    expect(listSignedAmounts(lines)).toEqual([-123_450, 200_000]);
  });

  it('gives the same rows for any delimiter, line end, letter case, preamble and footer', () => {
    const spellings = fc.record({
      delimiter: fc.constantFrom(';', ',', '\t', '|'),
      lineEnd: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
      preamble: fc.constantFrom([], ['sep=;'], ['Banco Sur, caja de ahorro', 'Fecha de emisión: 01/02/2027', '']),
      header: fc.constantFrom(['Fecha', 'Descripción', 'Importe'], [' DATE ', 'DESCRIPTION', 'AMOUNT ($)']),
      amount: fc.constantFrom('"-1.500,5"', '-1500.50', '"-$ 1,500.50"', '"$ -1 500,50"'),
      footer: fc.constantFrom([], ['', '', ''], ['Total', '', '-1500']),
    });
    const property = fc.property(spellings, ({ delimiter, lineEnd, preamble, header, amount, footer }) => {
      const lines = [header, ['31/01/2027', 'Café', amount], header, footer].map((cells) => cells.join(delimiter));
      expect(parseStatement([...preamble, ...lines].join(lineEnd))).toEqual({
        rows: [{ date: '2027-01-31', type: 'expense', amountMinor: 150_050, note: 'Café' }],
        errors: [],
      });
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('treats a debit of the less frequent sign as a reversal', () => {
    expect(listSignedAmounts(['Fecha;Debe;Haber', '15/1/27;1;', '15/1/27;2;', '16/1/27;-2;'])).toEqual([
      -100, -200, 200,
    ]);
  });

  it('treats a positive purchase in a signed statement as a refund', () => {
    const lines = ['Fecha;Tipo;Importe', '15/1/27;Compra;-1', '15/1/27;Compra;-2', '16/1/27;Compra;2'];
    expect(listSignedAmounts(lines)).toEqual([-100, -200, 200]);
  });

  it('reports that a card statement with one payment is mostly positive', () => {
    const lines = ['Fecha;Importe', '15/1/27;1', '15/1/27;2', '16/1/27;-3'];
    expect(readLines(lines)).toMatchObject({ isTypedBySign: true, isMostlyPositive: true });
  });

  it('reads a card statement with one column per currency', () => {
    const lines = ['Fecha;Comercio;Cuota;Pesos;Dólares', '15/1/27;Heladera;02/06;900;', '16/1/27;Música;;;4,99'];
    expect(readLines(lines, { positiveType: 'expense', currency: 'USD' }).rows).toMatchObject([
      { type: 'expense', currency: 'ARS', amountMinor: 90_000, installmentLabel: '2/6' },
      { type: 'expense', currency: 'USD', amountMinor: 499 },
    ]);
  });

  it('reads every row of a file that spans several parser steps', () => {
    const lines = Array.from({ length: 4_500 }, (_, index) => `2027-01-15,"two\nlines",${index + 1}`);
    const { rows } = parseStatement(['Date,Note,Amount', ...lines].join('\n'));
    expect(rows.map(({ amountMinor }) => amountMinor)).toEqual(lines.map((_, index) => 100 * (index + 1)));
  });
});

describe('dates', () => {
  it.each([
    ...['31/03/2027', '31-3-27', '31.03.2027 22:30', '3/31/2027 10:30 PM', '2027/03/31', '20270331', '46477'],
    ...['31-mar-27', '31 de marzo de 2027', 'Wed, March 31st, 2027', 'miércoles 31/3/2027', '2027-04-01T01:30:00Z'],
    '2027-03-31T00:00:00.000Z',
  ])('reads %s', (dateText) => {
    expect(readLines(['Fecha;Monto', `${dateText};-1`]).rows).toMatchObject([{ date: '2027-03-31' }]);
  });

  it('applies the order that one date proves to the whole file', () => {
    const { rows, ambiguousDate } = readLines(['Date,Amount', '01/02/2027,-1', '01/13/2027,-1']);
    expect([rows.map(({ date }) => date), ambiguousDate]).toEqual([['2027-01-02', '2027-01-13'], null]);
  });

  it('reports an order that no date proves, and applies the answer', () => {
    const { rows, ambiguousDate } = readLines(['Date,Amount', '01/02/2027,-1'], { dateOrder: 'monthFirst' });
    expect(ambiguousDate).toEqual({ text: '01/02/2027', dayFirst: '2027-02-01', monthFirst: '2027-01-02' });
    expect(rows).toMatchObject([{ date: '2027-01-02' }]);
  });
});

describe('unreadable input', () => {
  it('reports each unreadable row by its spreadsheet row number and keeps the others', () => {
    const codesByLine = {
      '30/02/2027,Gasto,1,ARS': 'date_invalid',
      '15/01/1969,Gasto,1,ARS': 'date_invalid',
      '15/01/2027,Gasto,12abc,ARS': 'amount_invalid',
      '15/01/2027,Gasto,0,ARS': 'amount_not_positive',
      '15/01/2027,Gasto,1000000000,ARS': 'amount_too_large',
      '15/01/2027,Gasto,1,EUR': 'currency_unsupported',
      '15/01/2027,Otro,1,ARS': 'type_unknown',
      '15/01/2027,Gasto,45,90,ARS': 'too_many_cells',
    };
    const { rows, errors } = readLines([
      'Fecha,Tipo,Monto,Moneda',
      '',
      ...Object.keys(codesByLine),
      '15/01/2027,Ahorro,1,U$S',
    ]);
    expect(errors).toEqual(Object.values(codesByLine).map((code, index) => ({ rowNumber: index + 3, code })));
    expect(rows).toMatchObject([{ type: 'saving', currency: 'USD' }]);
  });

  it('loses no row after an unbalanced quote', () => {
    const { rows } = readLines([
      'Fecha;Nota;Monto',
      '15/1/27;"El Tano" bar;-1',
      '16/1/27;"TV 32;-2',
      '17/1/27;"Pan";-3',
    ]);
    expect(rows.map(({ note }) => note)).toEqual(['"El Tano" bar', '"TV 32', 'Pan']);
  });

  it('shortens a long note without splitting a surrogate pair', () => {
    expect(readLines(['Fecha;Nota;Monto', `15/1/27;${'a'.repeat(199)}😀;-1`]).rows[0].note).toBe('a'.repeat(199));
  });

  it.each([
    ['columns_missing', ''],
    ['columns_missing', 'Fecha;Saldo\n15/01/2027;100'],
    ['file_unreadable', 'F\0e\0c\0h\0a\0'],
    ['too_many_rows', `Fecha;Monto\n${'15/01/2027;1\n'.repeat(201_000)}`],
  ])('refuses a whole file with %s', (code, text) => {
    expect(parseStatement(text)).toEqual({ rows: [], errors: [{ rowNumber: 1, code }] });
  });
});
