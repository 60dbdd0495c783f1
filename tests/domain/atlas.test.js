import assert from 'node:assert/strict';
import { test } from 'node:test';
import { whereabouts } from '@freight/domain/atlas/nearest';
import { findTowns, townsNamed } from '@freight/domain/atlas/search';
import { TOWNS, townLabel } from '@freight/domain/atlas/towns';
import { metresBetween } from '@freight/domain/distance';

const best = (text) => findTowns(text)[0];
const codesOf = (...typed) => townsNamed(...typed).map((town) => town.code);

test('each of the 1,121 municipalities is found by its code and by each of its names', () => {
  const municipalities = TOWNS.filter((town) => town.code);
  assert.equal(new Set(municipalities.map((town) => town.code)).size, 1121);
  for (const { code, names, department, label } of municipalities) {
    assert.deepEqual(codesOf(code), [code]);
    assert.deepEqual(codesOf(label), [code], label);
    for (const name of names) {
      assert.deepEqual(codesOf(name, department), [code], name);
      assert.deepEqual(codesOf(name.replaceAll(' ', '').toUpperCase(), department), [code], name);
    }
  }
});

test('official and common names, with any spaces and articles, mean the same town', () => {
  const meanings = {
    Cartagena: ['Cartagena de Indias', '13001', '13001000'],
    Cali: ['Santiago de Cali', 'Cali (Valle)', 'cali - valle del cauca'],
    Espinal: ['El Espinal', 'El Espinal/Tolima'],
    'Guadalajara de Buga': ['Buga'],
    Medellín: ['05001', '5001'],
    Donmatías: ['Don Matías'],
    'El Carmen de Bolívar': ['carmen de bolivar'],
    Bogotá: ['Santafé de Bogotá', 'Bogotá, Cundinamarca', 'Bogotá DC'],
    'Puerto Berrío': ['Pto Berrio', 'PTO.BERRÍO'],
    'Santa Marta': ['Sta. Marta'],
    Barranquilla: ['B/quilla', 'Bquilla (Atlántico)'],
    Patía: ['Patía (El Bordo)'],
  };
  for (const [name, spellings] of Object.entries(meanings)) {
    for (const typed of spellings) {
      assert.deepEqual(townsNamed(typed), [best(typed)], typed);
      assert.equal(best(typed).name, name, typed);
    }
  }
});

test('an exact official name wins over a common name and a loose match', () => {
  assert.deepEqual(codesOf('Santuario'), ['66687']);
  assert.deepEqual(codesOf('El Santuario'), ['05697']);
  assert.deepEqual(codesOf('Santuario', 'Antioquia'), ['05697']);
  assert.deepEqual(codesOf('Cartago'), ['76147']);
  assert.deepEqual(codesOf('La Dorada'), ['17380']);
  assert.deepEqual(codesOf('Armenia'), ['63001', '05059']);
  assert.deepEqual([...codesOf('Bugala'), ...codesOf('La'), ...codesOf('Cali', 'Meta')], []);
});

test('a position is told by its nearest town', () => {
  assert.deepEqual(whereabouts({ lat: 4.42, lng: -75.16 }), { town: 'Ibagué', km: 8 });
  assert.deepEqual(whereabouts({ lat: 4.72, lng: -74.04 }), { town: 'Bogotá', km: 13 });
  assert.deepEqual(whereabouts(best('Armenia')), { town: 'Armenia, Quindío', km: 0 });
});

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
