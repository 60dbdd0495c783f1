export const clock = {
  en: {
    ahead: "This phone's clock is %{amount} ahead",
    behind: "This phone's clock is %{amount} behind",
    days: '%{days} days',
    help: 'In your date and time settings, turn on automatic time and time zone. Until then the app corrects the times that it can. One that it cannot is marked as doubtful.',
    doubtful: 'Doubtful time',
    doubtfulStep: "Doubtful time: the phone's clock could not be checked",
    doubtfulTrack: 'Some positions have a doubtful time, so these figures may be off.',
    undatedTrack:
      "Positions are arriving with impossible dates. Check the clock of the driver's phone.",
  },
  es: {
    ahead: 'El reloj de este teléfono está adelantado %{amount}',
    behind: 'El reloj de este teléfono está atrasado %{amount}',
    days: '%{days} días',
    help: 'En los ajustes de fecha y hora, activa la hora y la zona horaria automáticas. Mientras tanto, la app corrige las horas que puede. Las demás quedan marcadas como dudosas.',
    doubtful: 'Hora dudosa',
    doubtfulStep: 'Hora dudosa: no se pudo comprobar el reloj del teléfono',
    doubtfulTrack: 'Algunas posiciones tienen hora dudosa, así que estas cifras pueden variar.',
    undatedTrack:
      'Las posiciones llegan con fechas imposibles. Revisa el reloj del teléfono del conductor.',
  },
};
