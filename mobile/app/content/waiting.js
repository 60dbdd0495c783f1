export const waiting = {
  en: {
    title: 'Waiting time',
    marks: {
      loading_started: 'Loading started',
      arrived_delivery: 'Arrived at delivery',
      unloading_started: 'Unloading started',
    },
    markHint: 'Tap when you reach the gate, so that the wait to unload is counted. It is optional.',
    marked: 'Saved: %{mark}',
    arrived: {
      pickup: 'Have you arrived at the pickup?',
      delivery: 'Have you arrived at the delivery?',
      why: 'Your waiting time counts only once you tap that you have arrived.',
      far: 'Your phone is still far from %{town}. The arrival cannot be marked again later.',
    },
    unchecked: 'Track not checked yet',
    proposed: '%{pay} proposed, for operations to approve',
    approved: '%{pay} approved',
    declined: 'Operations approved no waiting pay',
  },
  es: {
    title: 'Tiempo de espera',
    marks: {
      loading_started: 'Inició el cargue',
      arrived_delivery: 'Llegué a la entrega',
      unloading_started: 'Inició el descargue',
    },
    markHint: 'Toca al llegar a la portería, para que cuente la espera del descargue. Es opcional.',
    marked: 'Guardado: %{mark}',
    arrived: {
      pickup: '¿Ya llegaste al cargue?',
      delivery: '¿Ya llegaste a la entrega?',
      why: 'Tu tiempo de espera solo cuenta desde que marcas tu llegada.',
      far: 'Tu teléfono todavía está lejos de %{town}. La llegada no se puede volver a marcar.',
    },
    unchecked: 'Recorrido aún sin revisar',
    proposed: '%{pay} propuestos, por aprobar en operaciones',
    approved: '%{pay} aprobados',
    declined: 'Operaciones no aprobó pago por esta espera',
  },
};
