export const STATEMENT_CSV = `Banco del Sur - Caja de ahorro

Fecha;Descripción;Débitos;Créditos;Saldo
01/12/2026;Acreditación de haberes;;"1.200.000,00";1200000
02/12/2026;Café Martínez;4500,5;;1195499,5
02/12/2026;Café Martínez;4500,5;;1190999
03/12/2026;Farmacia;pendiente;;1190999
`;

export const SPLITWISE_CSV = `Nota: no incluye gastos eliminados

Fecha,Descripción,Categoría,Coste,Moneda,Ana,Beto,Cami

2026-12-20,Cabaña,Hotel,9000.00,ARS,6000.00,-3000.00,-3000.00
2026-12-21,Asado,Comida,7500.00,ARS,500.00,2000.00,-2500.00
2026-12-22,Beto pagó a Ana,Pago,1000.00,ARS,-1000.00,1000.00,0.00
2026-12-23,Peaje,General,3000.00,CLP,-1000.00,-1000.00,2000.00
2026-12-24,Nafta,General,100.00,ARS,50.00,-20.00,0.00

2026-12-31,Saldo total, , ,ARS,5500.00,0.00,-5500.00
2026-12-31,Saldo total, , ,CLP,-1000.00,-1000.00,2000.00
`;
