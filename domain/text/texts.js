export const texts = {
  today: { en: 'Today', es: 'Hoy' },
  tomorrow: { en: 'Tomorrow', es: 'Mañana' },
  yesterday: { en: 'Yesterday', es: 'Ayer' },
  justNow: { en: 'just now', es: 'hace poco' },
  ago: { en: '%{duration} ago', es: 'hace %{duration}' },
  days: {
    one: { en: '1 day', es: '1 día' },
    other: { en: '%{count} days', es: '%{count} días' },
  },
};
