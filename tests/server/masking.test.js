import assert from 'node:assert/strict';
import { test } from 'node:test';
import { maskPrivate } from '../../server/workflows/proof/masking.js';

/** What stands between « and » must be masked, and nothing else. */
function assertMasks(...samples) {
  assert.deepEqual(
    samples.map((sample) => maskPrivate(sample.replace(/[«»]/g, ''))),
    samples.map((sample) => sample.replace(/«.*?»/g, '•••')),
  );
}

test('a sum is masked however its currency is written', () =>
  assertMasks(
    'Flete «850.000 pesos», anticipo «COP 400.000».',
    'Descontar «180.000» del flete de «2,5 millones»',
    'Valor del viaje: «950000». Saldo «300 mil»',
    '«$ 850 000» o «$1,2 millones» o «850.000$» o «80 mil pesos»',
    'Paid «USD 90» and «45.50 dollars»',
    '«1’200.000» contra entrega',
  ));

test('so are phones and national IDs', () =>
  assertMasks(
    'Tel «444 55 66», «310/444/5566», «(601) 234 - 5678» o «+57 310–444–5566»',
    'Cel «310\u00a0444\u00a05566», «310.4445566» o «310.4445.566»',
    'José Ñáñez c.c. «1.020.304.050» y CC«79456123»',
    'Calle «5 310 444 5566»',
  ));

test('so are coordinates, map links and mail addresses', () =>
  assertMasks(
    'Finca «4.6697», «-74.1441»',
    '«4°40\'10.9"»N «74°08\'38.8"»W',
    'Ver «https://maps.example/?q=4.66,-74.14» o «maps.app.goo.gl/Ab3»',
    'Escribir a «rosa.velez@example.com».',
  ));

test('dates, street numbers and quantities stay', () =>
  assertMasks(
    'Cra 7 127-148, Calle 100 19 - 54 y Carrera 100 # 150-120',
    'Lote 2028-03-01 10:30, recibido el 15/03/27 14:05 y el 15-03-2027',
    'Llamar al «601 2345678». 12.500 kg, 250 sacos',
    'Descontar 3 sacos. Descontar 1.200 kg. Faltan 12.000 ladrillos',
    'Sellos 123456 y 123457. Peso 12.480, cobre 2000, 12 mil kilos a 4°C',
    '2 millones de unidades en atados de 6 m',
  ));
