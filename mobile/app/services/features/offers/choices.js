import { trailerRefusal, vehicleRefusal } from '@freight/domain/eligibility';
import { isOtherTrailerType } from '@freight/domain/trailerTypes';

const usableFirst = (a, b) => Boolean(a.refusal) - Boolean(b.refusal);

/**
 * Every vehicle as `{vehicle, refusal, trailers: [{trailer, refusal}]}`, where `refusal` is the
 * message code for why it cannot take the load, or null. Usable ones come first, and among them
 * those that the user drives, or the trailers of the type that the offer names.
 */
export function vehicleChoices({ offer, vehicles, trailers, userId, now, region }) {
  const isOtherType = ({ trailer }) => isOtherTrailerType(offer, trailer);
  const trailerChoices = (vehicle) =>
    trailers
      .filter((trailer) => vehicle.needsTrailer && trailer.ownerId === vehicle.ownerId)
      .map((trailer) => ({ trailer, refusal: trailerRefusal({ offer, vehicle, trailer }) }))
      .sort((a, b) => usableFirst(a, b) || isOtherType(a) - isOtherType(b));
  const isDriven = ({ vehicle }) => vehicle.driverId === userId;

  return vehicles
    .map((vehicle) => {
      const own = trailerChoices(vehicle);
      const refusal = vehicleRefusal({ offer, vehicle, trailer: own[0]?.trailer, now, region });
      return { vehicle, refusal, trailers: own };
    })
    .sort((a, b) => usableFirst(a, b) || isDriven(b) - isDriven(a));
}
