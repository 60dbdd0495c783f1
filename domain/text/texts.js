export const texts = {
  today: { en: 'Today', es: 'Hoy' },
  tomorrow: { en: 'Tomorrow', es: 'Mañana' },
  yesterday: { en: 'Yesterday', es: 'Ayer' },
  justNow: { en: 'just now', es: 'hace poco' },
  ago: { en: '%{duration} ago', es: 'hace %{duration}' },
  onDelivery: { en: 'On delivery', es: 'Contra entrega' },
  afterDelivery: {
    one: { en: '1 business day after delivery', es: '1 día hábil después de la entrega' },
    other: {
      en: '%{count} business days after delivery',
      es: '%{count} días hábiles después de la entrega',
    },
  },
  load: { en: 'Load #%{number}', es: 'Carga #%{number}' },
  days: {
    one: { en: '1 day', es: '1 día' },
    other: { en: '%{count} days', es: '%{count} días' },
  },
};
