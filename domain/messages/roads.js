import { LIMITS } from '../limits.js';

export const roadMessages = {
  town_ambiguous: {
    en: 'Several towns have that name. Say which: %{choices}',
    es: 'Hay varios municipios con ese nombre. Indica cuál: %{choices}',
  },
  town_misspelt: {
    en: 'That town is not in the list. The closest names are: %{choices}',
    es: 'Ese municipio no está en la lista. Los nombres más parecidos son: %{choices}',
  },
  town_unknown: {
    en: 'That town is not in the list. Check its name, or give the place’s coordinates',
    es: 'Ese municipio no está en la lista. Revisa el nombre o escribe las coordenadas del lugar',
  },
  point_incomplete: {
    en: 'Enter both the latitude and the longitude, or neither',
    es: 'Escribe la latitud y la longitud, o ninguna de las dos',
  },
  site_far: {
    en: 'This point is %{km} km from %{town}. Check it',
    es: 'Este punto queda a %{km} km de %{town}. Revísalo',
  },
  site_too_far: {
    en: 'This point is %{km} km from %{town}, so the driver is not sent to it. Check its order and its signs',
    es: 'Este punto queda a %{km} km de %{town}, así que no se usará para guiar al conductor. Revisa el orden y los signos',
  },
  no_road: { en: 'No road reaches %{town}', es: 'No hay carretera hasta %{town}' },
  distance_no_road: {
    en: 'No road joins these two places. Check the towns, or enter the distance',
    es: 'No hay carretera entre estos dos lugares. Revisa los municipios o escribe la distancia',
  },
  distance_same_place: {
    en: 'Pickup and delivery are in the same place. Enter the distance',
    es: 'El cargue y la entrega quedan en el mismo lugar. Escribe la distancia',
  },
  distance_impossible: {
    en: 'The distance is too short: these places are %{km} km apart in a straight line',
    es: 'La distancia es muy corta: estos lugares están a %{km} km en línea recta',
  },
  distance_unusual: {
    en: 'Check the distance: the usual road is about %{km} km',
    es: 'Revisa la distancia: por la vía habitual son unos %{km} km',
  },
  deadline_impossible: {
    en: 'No truck could deliver by then. Allow at least %{hours} h from the start of the pickup',
    es: 'Ningún camión alcanza a entregar a esa hora. Deja al menos %{hours} h desde el inicio del cargue',
  },
  deadline_tight: {
    en: 'The deadline is tight: loading, driving and rest take about %{hours} h',
    es: 'El plazo es ajustado: el cargue, el viaje y el descanso toman unas %{hours} h',
  },
  lane_needs_town: {
    en: 'Choose an origin or a destination',
    es: 'Elige un origen o un destino',
  },
  too_many_lanes: {
    en: `You can keep ${LIMITS.lanes} lanes. Remove one to save another`,
    es: `Puedes guardar ${LIMITS.lanes} rutas. Quita una para guardar otra`,
  },
};
