export const texts = {
  title: { en: 'Proof of delivery', es: 'Prueba de entrega' },
  delivered: { en: 'Delivered on %{time}', es: 'Entregado el %{time}' },
  doubtful: { en: '%{time} (time not confirmed)', es: '%{time} (hora sin confirmar)' },
  receivedBy: { en: 'Received by %{name}', es: 'Recibió %{name}' },
  remarks: { en: 'Receiver’s remarks', es: 'Observaciones de quien recibe' },
  pickup: { en: 'Pickup', es: 'Cargue' },
  delivery: { en: 'Delivery', es: 'Entrega' },
  contact: { en: 'Contact: %{name}', es: 'Contacto: %{name}' },
  load: { en: 'Load and truck', es: 'Carga y vehículo' },
  times: { en: 'Times', es: 'Tiempos' },
  route: { en: 'Route', es: 'Recorrido' },
  noTrack: {
    en: 'There are no positions to draw.',
    es: 'No hay posiciones para trazar.',
  },
  gaps: {
    en: 'A dashed line joins positions with none between them.',
    es: 'La línea punteada une tramos sin posiciones.',
  },
  signature: { en: 'Receiver’s signature', es: 'Firma de quien recibe' },
  photos: { en: 'Photos', es: 'Fotos' },
  taken: { en: 'Taken %{time}', es: 'Tomada el %{time}' },
  added: { en: 'Added %{time}', es: 'Agregada el %{time}' },
  noSource: { en: 'Source not recorded', es: 'Origen sin registrar' },
  lost: { en: 'This photo is no longer stored', es: 'Esta foto ya no está guardada' },
  held: {
    one: {
      en: 'One more photo is on file. Ask the carrier for it.',
      es: 'Hay una foto más en el archivo. Pídela al transportador.',
    },
    other: {
      en: '%{count} more photos are on file. Ask the carrier for them.',
      es: 'Hay %{count} fotos más en el archivo. Pídelas al transportador.',
    },
  },
  footer: {
    en: 'Issued %{time} · Times are those of %{zone}',
    es: 'Emitida el %{time} · Horas de %{zone}',
  },
  page: { en: 'Page %{page} of %{pages}', es: 'Página %{page} de %{pages}' },
};
