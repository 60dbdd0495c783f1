export const queueMessages = {
  line_gone: {
    en: 'This is no longer a problem, so it has left the queue',
    es: 'Esto ya no es un problema, así que salió de los pendientes',
  },
  line_taken: {
    en: 'A colleague has just taken this',
    es: 'Alguien del equipo acaba de tomarlo',
  },
  snooze_invalid: {
    en: 'Snooze for a minute at least, and a week at most',
    es: 'Pospón como mínimo un minuto y como máximo una semana',
  },
};
