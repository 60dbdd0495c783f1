import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isOtherTrailerType } from '@freight/domain/trailerTypes';

const differs = (requiredTrailerType, trailerType) =>
  isOtherTrailerType({ requiredTrailerType }, { trailerType });

const SPELLINGS = [
  ['Plataforma', ' PLATAFORMAS ', 'planchón', 'Flat-bed trailer', 'Semirremolque tipo plancha'],
  ['Portacontenedor', 'porta contenedores', 'Container chassis'],
  ['Cama baja', 'camabaja de 3 ejes', 'Lowboy'],
  ['Furgón', 'furgon seco', 'Dry van'],
  ['Furgón refrigerado', 'Reefer', 'Thermo King'],
  ['Tanque', 'cisterna', 'tanker'],
  ['Cañero', 'remolque CANEROS'],
  ['Extensible', 'extensibles'],
];

test('a trailer type is the same however it is typed, and differs from every other', () => {
  for (const wanted of SPELLINGS.flat()) {
    const same = SPELLINGS.flat().filter((type) => !differs(wanted, type));
    assert.deepEqual(
      same,
      SPELLINGS.find((names) => names.includes(wanted)),
    );
  }
});

test('an offer may name no type, or several', () => {
  assert.equal(differs(null, 'Tanque'), false);
  assert.deepEqual(
    ['Estacas', 'Planchón', 'Tanque'].map((type) => differs('Plataforma o estacas', type)),
    [false, false, true],
  );
});
