import { locate } from '@freight/domain/atlas/places';
import { messageFor } from '@freight/domain/messages/index';
import { gatewaysOf } from '@freight/domain/roads/gateways';
import { pathOf } from '@freight/domain/roads/line';
import { placeAt } from '@freight/domain/roads/offerRoute';
import { roadBetween } from '@freight/domain/roads/road';
import { refusalOf } from '../../platform/errors.js';
import { languageOf } from '../../platform/language.js';

function townAt(centre) {
  const { code, name, department, lat, lng } = gatewaysOf(centre)[0].town;
  return { code, name, department, lat, lng };
}

export function lookUpRoute(query, headers) {
  const origin = locate({ ...placeAt(query, 'origin'), name: query.origin });
  const destination = locate({ ...placeAt(query, 'dest'), name: query.destination });
  if (origin.problem || destination.problem) {
    throw refusalOf({
      ...(origin.problem && { origin: origin.problem }),
      ...(destination.problem && { destination: destination.problem }),
    });
  }

  const { line, ...road } = roadBetween(origin, destination);
  const route = { origin, destination, ...road, path: [] };
  if (road.source !== 'no_road') {
    return { ...route, path: [origin, ...pathOf(line).slice(1, -1).map(townAt), destination] };
  }
  const town = [origin, destination].find((place) => gatewaysOf(place).length === 0).name;
  return {
    ...route,
    message: messageFor('no_road', languageOf(headers['accept-language']), { town }),
  };
}
