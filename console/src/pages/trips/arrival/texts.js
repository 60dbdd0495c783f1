export const texts = {
  title: { en: 'Arrival', es: 'Llegada' },
  at: {
    pickup: { en: 'At the pickup', es: 'Al cargue' },
    delivery: { en: 'At the delivery', es: 'A la entrega' },
  },
  due: { en: 'Due by', es: 'Hora límite' },
  toGo: { en: '%{distance} to go', es: 'Faltan %{distance}' },
  atDeparture: { en: 'Estimated at departure', es: 'Estimada al salir' },
  likeliest: { en: 'Most likely: %{time}', es: 'Lo más probable: %{time}' },
  real: { en: 'Real arrival', es: 'Llegada real' },
  source: {
    track: { en: 'When the truck stopped there', es: 'Cuando el camión se detuvo allí' },
    mark: { en: 'When the driver marked it', es: 'Cuando el conductor la marcó' },
    delivered: {
      en: 'The time of the delivery, since the track shows no stop there',
      es: 'La hora de la entrega, pues el recorrido no muestra una parada allí',
    },
  },
  error: { en: 'Error of the estimate', es: 'Error de la estimación' },
  later: { en: '%{duration} later', es: '%{duration} después' },
  earlier: { en: '%{duration} earlier', es: '%{duration} antes' },
  inRange: { en: 'Within the range', es: 'Dentro del rango' },
  outOfRange: { en: 'Outside the range', es: 'Fuera del rango' },
  otherPlace: {
    en: 'None: the destination changed on the way',
    es: 'No aplica: el destino cambió en el camino',
  },
  doubtful: { en: 'Unknown: a time is doubtful', es: 'No se sabe: una hora es dudosa' },
};
