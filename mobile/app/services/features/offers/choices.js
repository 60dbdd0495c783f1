import { trailerRefusal, vehicleRefusal } from '@freight/domain/eligibility';

const usableFirst = (a, b) => Boolean(a.refusal) - Boolean(b.refusal);

/**
 * Every vehicle as `{vehicle, refusal, trailers: [{trailer, refusal}]}`, where `refusal` is the
 * message code for why it cannot take the load, or null. Usable ones come first, and among them
 * those that the user drives.
 */
export function vehicleChoices({ offer, vehicles, trailers, userId, now, region }) {
  const trailerChoices = (vehicle) =>
    trailers
      .filter((trailer) => vehicle.needsTrailer && trailer.ownerId === vehicle.ownerId)
      .map((trailer) => ({ trailer, refusal: trailerRefusal({ offer, vehicle, trailer }) }))
      .sort(usableFirst);
  const isDriven = ({ vehicle }) => vehicle.driverId === userId;

  return vehicles
    .map((vehicle) => {
      const own = trailerChoices(vehicle);
      const refusal = vehicleRefusal({ offer, vehicle, trailer: own[0]?.trailer, now, region });
      return { vehicle, refusal, trailers: own };
    })
    .sort((a, b) => usableFirst(a, b) || isDriven(b) - isDriven(a));
}
