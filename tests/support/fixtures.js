import { randomUUID } from 'node:crypto';
import { regionDate } from '@freight/domain/region';
import { missingPhotoKinds, nextStatus } from '@freight/domain/tripFlow';
import { signIn } from './client.js';

export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

// Starts at random, so that two test processes on one server do not make the same people.
let serial = Math.floor(Math.random() * 9_000_000);
const nextSerial = () => (serial += 1);

function nextPlate() {
  const number = nextSerial();
  const letter = (place) =>
    String.fromCharCode(65 + (Math.floor(number / 1000 / 26 ** place) % 26));
  return `${letter(2)}${letter(1)}${letter(0)}${String(number % 1000).padStart(3, '0')}`;
}

/**
 * Makes test data through the API of a server from `startServer`, or of any demo server given as
 * `{url}`. People are clients (see client.js), with their saved profile in `user`. The last
 * argument of each maker overrides fields of the request.
 */
export function fixturesFor({ url, context }) {
  const now = context?.now ?? Date.now;
  const region = context?.region ?? { timeZone: 'America/Bogota' };
  const timeIn = (ms = 0) => new Date(now() + ms).toISOString();
  const dateIn = (days) => regionDate(now() + days * DAY, region);

  let signedInAgent;
  const agent = () => (signedInAgent ??= signIn(url, 'test:agent'));

  async function profileInput(client, overrides) {
    const digits = String(nextSerial()).padStart(7, '0');
    return {
      fullName: 'Ana María Rojas',
      nationalId: `102${digits}`,
      phone: `+57315${digits}`,
      roles: ['driver', 'owner'],
      licenceNumber: `102${digits}`,
      licenceCategory: 'C3',
      licenceExpiry: dateIn(700),
      licencePhotoId: await client.upload(),
      ...overrides,
    };
  }

  /** A user with a profile, signed in as `test:<name>`. */
  async function person(name = randomUUID(), overrides = {}) {
    const client = await signIn(url, `test:${name}`);
    await client.ok.post('/me/consent', {});
    client.user = await client.ok.put('/me', await profileInput(client, overrides));
    return client;
  }

  const vehicleInput = async (owner, overrides) => ({
    plate: nextPlate(),
    bodyType: 'flatbed',
    brand: 'Kenworth',
    modelYear: 2019,
    capacityKg: 10_000,
    registrationPhotoId: await owner.upload(),
    insuranceExpiry: dateIn(300),
    insurancePhotoId: await owner.upload(),
    ...overrides,
  });

  const trailerInput = async (owner, overrides) => ({
    plate: `R${String(nextSerial() % 100_000).padStart(5, '0')}`,
    trailerType: 'Plataforma',
    capacityKg: 34_000,
    registrationPhotoId: await owner.upload(),
    ...overrides,
  });

  const vehicle = async (owner, overrides) =>
    owner.ok.put(`/vehicles/${randomUUID()}`, await vehicleInput(owner, overrides));

  const trailer = async (owner, overrides) =>
    owner.ok.put(`/trailers/${randomUUID()}`, await trailerInput(owner, overrides));

  /** Approves a vehicle or a trailer. */
  async function approve({ id, version, bodyType }) {
    const path = `/ops/${bodyType ? 'vehicles' : 'trailers'}/${id}/review`;
    return (await agent()).ok.post(path, { status: 'approved', version });
  }

  const approvedVehicle = async (owner, overrides) => approve(await vehicle(owner, overrides));
  const approvedTrailer = async (owner, overrides) => approve(await trailer(owner, overrides));

  /** The owner's approved vehicle, which the driver has agreed to drive. */
  async function hiredVehicle(owner, driver, overrides) {
    const { id } = await vehicle(owner, { driverPhone: driver.user.phone, ...overrides });
    return approve(await driver.ok.post(`/vehicles/${id}/join`));
  }

  /** A person whose `vehicle` is an approved flatbed of 10,000 kg. */
  async function driverWithTruck(name, vehicleOverrides) {
    const driver = await person(name);
    driver.vehicle = await approvedVehicle(driver, vehicleOverrides);
    return driver;
  }

  /** `{owner, driver}`, who both have the owner's approved flatbed as `vehicle`. */
  async function ownerAndDriver(vehicleOverrides) {
    const owner = await person(undefined, { fullName: 'Marta Gil', roles: ['owner'] });
    const driver = await person(undefined, { fullName: 'Luis Pardo Mora', roles: ['driver'] });
    owner.vehicle = await hiredVehicle(owner, driver, vehicleOverrides);
    driver.vehicle = owner.vehicle;
    return { owner, driver };
  }

  const offerInput = (overrides) => ({
    id: randomUUID(),
    shipperType: 'company',
    shipperName: 'Aceros del Altiplano',
    shipperPhone: '+573109876543',
    originCity: 'Bogotá',
    originLat: 4.6097,
    originLng: -74.0817,
    destCity: 'Medellín',
    destLat: 6.245,
    destLng: -75.5715,
    distanceKm: 415,
    cargoType: 'Acero',
    cargoDescription: 'Varilla corrugada en atados de 6 m',
    weightKg: 8000,
    requiredBodyType: 'flatbed',
    pickupFrom: timeIn(DAY),
    pickupTo: timeIn(DAY + 4 * HOUR),
    deliveryBy: timeIn(3 * DAY),
    payAmount: '2500000',
    currency: 'COP',
    ...overrides,
  });

  /** A published flatbed offer of 8,000 kg, from Bogotá to Medellín tomorrow. */
  const offer = async (overrides) => (await agent()).ok.post('/ops/offers', offerInput(overrides));

  /** Asks for an offer with the client's `vehicle`, and gives the reply, whatever its status. */
  const tryAccept = (client, { id, version }, overrides) =>
    client.post(`/offers/${id}/accept`, {
      serviceId: randomUUID(),
      vehicleId: client.vehicle?.id,
      offerVersion: version,
      ...overrides,
    });

  const photoInput = async (driver, kind, overrides) => ({
    id: randomUUID(),
    kind,
    mediaId: await driver.upload(),
    takenAt: timeIn(),
    ...overrides,
  });

  const addPhoto = async (driver, { id }, kind, overrides) =>
    driver.ok.post(`/services/${id}/photos`, await photoInput(driver, kind, overrides));

  const stepInput = (status, overrides) => ({
    id: randomUUID(),
    status,
    occurredAt: timeIn(),
    ...overrides,
  });

  const markInput = (kind, overrides) => ({
    id: randomUUID(),
    kind,
    occurredAt: timeIn(),
    ...overrides,
  });

  /** Takes every step up to `status`, each with its photos, and gives the service. */
  async function driveTo(driver, { id }, status) {
    let service = await driver.ok.get(`/services/${id}`);
    while (service.status !== status) {
      const next = nextStatus(service.status);
      for (const kind of missingPhotoKinds(next, service.photos)) {
        await addPhoto(driver, service, kind);
      }
      service = await driver.ok.post(`/services/${id}/status`, stepInput(next));
    }
    return service;
  }

  /** A service on a new offer, which the driver has taken as far as `status`. */
  async function service(driver, status = 'assigned', offerOverrides = {}) {
    const reply = await tryAccept(driver, await offer(offerOverrides));
    if (reply.status !== 200) throw new Error(`Accept was refused: ${reply.body.code}`);
    return driveTo(driver, reply.body, status);
  }

  const cancelInput = (overrides) => ({
    id: randomUUID(),
    reason: 'vehicle_breakdown',
    occurredAt: timeIn(),
    ...overrides,
  });

  /** An agent's `cancel`, `deliver` or `settle`. Gives the reply, whatever its status. */
  const decide = async (action, { id }, input) =>
    (await agent()).post(`/ops/services/${id}/${action}`, {
      id: randomUUID(),
      note: 'Agreed by phone',
      ...input,
    });

  const cancelAsAgent = (service, overrides) =>
    decide('cancel', service, { reopen: true, ...overrides });

  const deliverAsAgent = (service, overrides) =>
    decide('deliver', service, { occurredAt: timeIn(), ...overrides });

  const settle = (service, outcome, overrides) =>
    decide('settle', service, { outcome, ...overrides });

  /** An agent's entry in a service's account. Gives the reply, whatever its status. */
  const entry = async ({ id }, kind, amount, overrides) =>
    (await agent()).post(`/ops/services/${id}/account`, {
      id: randomUUID(),
      kind,
      amount,
      ...overrides,
    });

  const benefitInput = (overrides) => ({
    partnerName: 'Estaciones La Ruta',
    category: 'fuel',
    discountText: '$ 400 menos por galón',
    code: 'RUTA400',
    instructions: 'Muestra el código antes de tanquear.',
    validUntil: dateIn(30),
    ...overrides,
  });

  const benefit = async (overrides) =>
    (await agent()).ok.put(`/ops/benefits/${randomUUID()}`, benefitInput(overrides));

  const logLine = (overrides) => ({
    id: randomUUID(),
    kind: 'error',
    source: 'action',
    summary: 'TypeError: undefined is not a function',
    appVersion: '1.0.0',
    count: 1,
    firstAt: timeIn(),
    lastAt: timeIn(),
    ...overrides,
  });

  return {
    timeIn,
    dateIn,
    agent,
    profileInput,
    person,
    vehicleInput,
    trailerInput,
    vehicle,
    trailer,
    approve,
    approvedVehicle,
    approvedTrailer,
    hiredVehicle,
    driverWithTruck,
    ownerAndDriver,
    offerInput,
    offer,
    tryAccept,
    photoInput,
    addPhoto,
    stepInput,
    markInput,
    driveTo,
    service,
    cancelInput,
    cancelAsAgent,
    deliverAsAgent,
    settle,
    entry,
    benefitInput,
    benefit,
    logLine,
  };
}
