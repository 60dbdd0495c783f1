import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TOWNS, findTowns, townLabel } from '@freight/domain/atlas/towns';
import { metresBetween } from '@freight/domain/distance';

const best = (text) => findTowns(text)[0];

test('a town is found whatever the accents, case, spaces and punctuation', () => {
  for (const typed of ['bogota', ' BOGOTÁ ', 'Bogota\u0301', 'Bogotá, D.C.', 'bogo']) {
    assert.equal(best(typed)?.name, 'Bogotá', typed);
  }
  assert.equal(best('santa   marta').name, 'Santa Marta');
  assert.equal(best('ubate cundinamarca').name, 'Villa de San Diego de Ubaté');
  assert.deepEqual([...findTowns('  '), ...findTowns('zzz'), ...findTowns('.*')], []);
});

test('a whole name comes before a larger town that only starts with it', () => {
  assert.equal(best('mede').name, 'Medellín');
  assert.equal(best('barranca').name, 'Barrancabermeja');
  assert.equal(best('palmar').name, 'Palmar');
});

test('a repeated name is shown with its department, which also picks it', () => {
  assert.equal(best('armenia').label, 'Armenia, Quindío');
  assert.equal(best('armenia, antioquia').label, 'Armenia, Antioquia');
  assert.equal(best('cali').label, 'Cali');
  assert.equal(townLabel('Rionegro', 'Santander'), 'Rionegro, Santander');
  assert.equal(townLabel('Medellín', 'Antioquia'), 'Medellín');
  assert.equal(new Set(TOWNS.map((town) => town.label)).size, TOWNS.length);
});

test('a known town of every department is placed in it', () => {
  const capitals = `Leticia:Amazonas,Medellín:Antioquia,Arauca:Arauca,Barranquilla:Atlántico,
    Bogotá:Bogotá D.C.,Cartagena:Bolívar,Tunja:Boyacá,Manizales:Caldas,Florencia:Caquetá,
    Yopal:Casanare,Popayán:Cauca,Valledupar:Cesar,Quibdó:Chocó,Montería:Córdoba,Inírida:Guainía,
    Zipaquirá:Cundinamarca,San José del Guaviare:Guaviare,Neiva:Huila,Riohacha:La Guajira,
    Santa Marta:Magdalena,Villavicencio:Meta,Pasto:Nariño,Cúcuta:Norte de Santander,
    Mocoa:Putumayo,Armenia:Quindío,Pereira:Risaralda,San Andrés:San Andrés y Providencia,
    Bucaramanga:Santander,Sincelejo:Sucre,Ibagué:Tolima,Cali:Valle del Cauca,Mitú:Vaupés,
    Puerto Carreño:Vichada`;
  for (const [name, department] of capitals.split(/,\s*/).map((pair) => pair.split(':'))) {
    assert.equal(best(name).department, department, name);
  }
});

test('a town that the source lists twice keeps the position of its municipal seat', () => {
  assert.ok(metresBetween(best('buenaventura'), { lat: 3.88, lng: -77.03 }) < 2000);
  assert.ok(metresBetween(best('villanueva casanare'), { lat: 4.61, lng: -72.93 }) < 2000);
});
