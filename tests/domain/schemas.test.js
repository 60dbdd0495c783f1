import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MESSAGES } from '@freight/domain/messages/index';
import { DEFAULT_REGION } from '@freight/domain/region';
import { benefitSchema } from '@freight/domain/schemas/benefit';
import { offerPatchSchema, offerSchema, offerSearchSchema } from '@freight/domain/schemas/offer';
import { profileSchema } from '@freight/domain/schemas/profile';
import { reviewSchema } from '@freight/domain/schemas/review';
import { trailerSchema } from '@freight/domain/schemas/trailer';
import { acceptSchema, cancelSchema, tripPhotoSchema } from '@freight/domain/schemas/trip';
import { vehicleSchema } from '@freight/domain/schemas/vehicle';
import fc from 'fast-check';

// New Year's Eve in Bogotá, and already 2031 in UTC.
const rules = { region: DEFAULT_REGION, now: () => Date.parse('2030-12-31T20:00:00-05:00') };
const id = '0B9F6C1E-7A52-4D0C-9E43-5F1D2A8B7C60';
const at = '2030-12-31T20:00:00-05:00';

const FORMS = {
  profile: [
    profileSchema(rules),
    {
      fullName: ' Ana ',
      nationalId: '1.020.304',
      phone: '300 123 4567',
      roles: ['owner', 'driver', 'owner'],
      licenceNumber: '1.020.304',
      licenceCategory: 'c3',
      licenceExpiry: '1/1/2031',
      licencePhotoId: id,
    },
  ],
  vehicle: [
    vehicleSchema(rules),
    {
      plate: 'abc 123',
      bodyType: 'van',
      brand: 'Hino',
      modelYear: '2019',
      capacityKg: '10.000',
      driverPhone: '',
      registrationPhotoId: id,
      insuranceExpiry: '2031-06-01',
      insurancePhotoId: id,
    },
  ],
  trailer: [
    trailerSchema(rules),
    { plate: 'r-12345', trailerType: 'Tanque', capacityKg: '30 000', registrationPhotoId: id },
  ],
  offer: [
    offerSchema(rules),
    {
      shipperType: 'person',
      shipperName: 'Luz',
      shipperPhone: '3001234567',
      originCity: 'Cali',
      originLat: '3,43',
      originLng: '-76,52',
      destCity: 'Pasto',
      destLat: 1.21,
      destLng: -77.28,
      distanceKm: '390 km',
      cargoType: 'Café',
      cargoDescription: 'Sacos\nsecos ',
      weightKg: '8.000',
      requiredBodyType: 'box',
      pickupFrom: '2031-01-02T08:00',
      pickupTo: '2031-01-02T12:00',
      deliveryBy: '2031-01-03T12:00',
      payAmount: '$ 2.500.000',
      currency: 'cop',
    },
  ],
  offerEdit: [offerPatchSchema(rules), { payAmount: '2.500,5', destDepartment: '', version: 1 }],
  search: [
    offerSearchSchema,
    { sort: 'nearest', lat: '4.6', lng: '-74', limit: '20', fitsMyVehicles: 'true', cursor: '' },
  ],
  benefit: [
    benefitSchema(rules),
    {
      partnerName: 'La Ruta',
      category: 'fuel',
      discountText: '5 %',
      code: 'A1',
      instructions: 'En caja',
      validUntil: '31/12/2030',
    },
  ],
  review: [reviewSchema, { status: 'rejected', rejectReason: 'Borrosa', version: '2' }],
  accept: [acceptSchema, { serviceId: id, vehicleId: id, trailerId: null, offerVersion: 1 }],
  cancel: [cancelSchema, { id, reason: 'other', note: ' ', occurredAt: at }],
  photo: [tripPhotoSchema, { id, kind: 'loading', mediaId: id, takenAt: at, lat: null }],
};

function errorsOf(form, overrides) {
  const [schema, valid] = FORMS[form];
  const issues = schema.safeParse({ ...valid, ...overrides }).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

for (const [name, [schema, valid]] of Object.entries(FORMS)) {
  test(`${name}: any value gives a known message, or a result that parses to itself`, () => {
    const value = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.constant(undefined));
    const edit = fc.tuple(fc.constantFrom(...Object.keys(valid)), value);
    assert.ok(schema.safeParse(valid).success);
    fc.assert(
      fc.property(fc.array(edit, { maxLength: 2 }), (edits) => {
        const { data, error } = schema.safeParse({ ...valid, ...Object.fromEntries(edits) });
        if (data) assert.deepEqual(schema.parse(data), data);
        for (const { message } of error?.issues ?? []) assert.ok(MESSAGES[message], message);
      }),
      { seed: 5, numRuns: 300 },
    );
  });
}

test('a vehicle’s limits include their ends, by the region’s calendar', () => {
  for (const [field, accepted, refused, message] of [
    ['capacityKg', [500, 60_000], [499, 60_001], 'capacity_out_of_range'],
    ['capacityKg', ['10,500'], ['10,5', 10.5], 'whole_kilograms'],
    ['modelYear', [1970, 2031], [1969, 2032], 'model_year_invalid'],
    ['insuranceExpiry', ['2031-01-01'], ['2030-12-31'], 'expiry_not_future'],
  ]) {
    for (const value of accepted) assert.deepEqual(errorsOf('vehicle', { [field]: value }), {});
    for (const value of refused) {
      assert.deepEqual(errorsOf('vehicle', { [field]: value }), { [field]: message });
    }
  }
});

test('a form gets all of its errors at once', () => {
  assert.deepEqual(errorsOf('profile', { phone: '12', fullName: ' ', licencePhotoId: '' }), {
    phone: 'phone_invalid',
    fullName: 'required',
    licencePhotoId: 'photo_required',
  });
  assert.deepEqual(errorsOf('offer', { payAmount: '0', deliveryBy: '2031-01-01 08:00' }), {
    payAmount: 'amount_invalid',
    deliveryBy: 'delivery_before_pickup',
  });
});

test('trailer plates follow the region’s pattern', () => {
  const schema = trailerSchema({ region: { trailerPlatePattern: '^[A-Z]{2}\\d{4}$' } });
  const [, trailer] = FORMS.trailer;
  assert.equal(schema.parse({ ...trailer, plate: 'jk-1234' }).plate, 'JK1234');
  assert.equal(schema.safeParse(trailer).error.issues[0].message, 'trailer_plate_not_local');
});
