import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectTrailers, selectVehicles } from '../../services/features/accounts/selectors';
import { vehicleChoices } from '../../services/features/offers/choices';
import { useRegion, useUserId } from '../useCore';
import { useNow } from '../useNow';
import { useRefresher } from '../useRefresher';

/** The user's pick while it can take the load, and otherwise the first one that can. */
function pick(choices, kind, id) {
  const usable = choices.filter((choice) => !choice.refusal);
  return usable.find((choice) => choice[kind].id === id) ?? usable[0];
}

export function useVehicleChoice(offer) {
  const vehicles = useSelector(selectVehicles);
  const trailers = useSelector(selectTrailers);
  const load = useRefresher('fleet');
  const [vehicleId, chooseVehicle] = useState(null);
  const [trailerId, chooseTrailer] = useState(null);
  const surroundings = { userId: useUserId(), now: useNow(), region: useRegion() };

  const choices = vehicleChoices({ offer, vehicles, trailers, ...surroundings });
  const chosen = pick(choices, 'vehicle', vehicleId);
  const trailerChoices = chosen?.trailers ?? [];
  return {
    load,
    isKnown: load.loaded || vehicles.length > 0,
    hasApproved: vehicles.some((vehicle) => vehicle.status === 'approved'),
    choices,
    vehicle: chosen?.vehicle,
    chooseVehicle,
    trailerChoices,
    trailer: pick(trailerChoices, 'trailer', trailerId)?.trailer,
    chooseTrailer,
  };
}
