export const problems = {
  en: {
    noAnswer: 'The server did not answer. Check your connection and try again.',
    notSaved: 'This was not saved: the phone’s storage may be full. Free some space and try again.',
    bug: 'The app ran into an error of its own. Try again, and tell support if it keeps happening.',
    signedOut: 'You are signed out.',
    photoLost: 'This photo is no longer on the phone. Please take it again.',
    stuck: {
      count: { one: '1 saved item is stuck', other: '%{count} saved items are stuck' },
      title: 'Not sent',
      reason: 'an error in the app stopped it.',
      help: 'An error in the app, not your signal, stopped what is listed here. It is safe on this phone, with its times, and is tried again when you open or update the app. Do not sign out or uninstall the app until it has gone.',
      tripHelp:
        'Saved on this phone, but an error in the app is holding something back. Tap the red bar above.',
      again: 'It is still stuck. Tell support, and update the app if you can.',
      support: 'Tell support',
      none: 'Nothing is stuck',
      noneHelp: 'Whatever is left to send goes by itself when there is signal.',
      message: 'Message to support',
      profile: 'Your profile',
      positions: 'Positions of the trip',
      change: 'A change that you saved',
    },
    update: {
      banner: 'Update the app to accept new loads',
      title: 'Update the app',
      help: 'You have version %{version}. Accepting a load now needs %{minimum} or later.\n\nYou can still finish your services, and all that you saved is still sent. Update without uninstalling, and nothing is lost.',
      now: 'Update',
    },
  },
  es: {
    noAnswer: 'El servidor no respondió. Revisa tu conexión e inténtalo de nuevo.',
    notSaved:
      'No se guardó: puede que el teléfono no tenga espacio. Libera espacio e inténtalo de nuevo.',
    bug: 'La app tuvo un error. Inténtalo de nuevo y, si sigue pasando, avísale a soporte.',
    signedOut: 'Tu sesión está cerrada.',
    photoLost: 'Esta foto ya no está en el teléfono. Tómala de nuevo.',
    stuck: {
      count: {
        one: '1 dato guardado no se pudo enviar',
        other: '%{count} datos guardados no se pudieron enviar',
      },
      title: 'Sin enviar',
      reason: 'lo detuvo un error de la app.',
      help: 'Un error de la app, no tu señal, detuvo lo que ves aquí. Está a salvo en este teléfono, con sus horas, y se intenta de nuevo cuando abres o actualizas la app. No cierres sesión ni desinstales la app hasta que se envíe.',
      tripHelp:
        'Guardado en este teléfono, pero un error de la app no deja enviarlo. Toca la barra roja de arriba.',
      again: 'Sigue sin enviarse. Avísale a soporte y, si puedes, actualiza la app.',
      support: 'Avisar a soporte',
      none: 'Ya no hay nada atascado',
      noneHelp: 'Lo que falte se envía solo cuando haya señal.',
      message: 'Mensaje a soporte',
      profile: 'Tu perfil',
      positions: 'Posiciones del viaje',
      change: 'Un cambio que guardaste',
    },
    update: {
      banner: 'Actualiza la app para aceptar cargas',
      title: 'Actualiza la app',
      help: 'Tienes la versión %{version}. Para aceptar una carga necesitas la %{minimum} o una más reciente.\n\nPuedes terminar tus servicios, y todo lo que guardaste se sigue enviando. Actualiza sin desinstalar y no pierdes nada.',
      now: 'Actualizar',
    },
  },
};
