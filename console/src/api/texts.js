export const texts = {
  noAnswer: {
    en: 'The server did not answer. Check your connection and try again.',
    es: 'El servidor no respondió. Revisa tu conexión e inténtalo de nuevo.',
  },
  notKept: {
    en: 'This browser has no room to keep it. Free some disk space and try again.',
    es: 'Este navegador no tiene espacio para guardarlo. Libera espacio e inténtalo de nuevo.',
  },
  photoLost: {
    en: 'This browser no longer has the photo.',
    es: 'Este navegador ya no tiene la foto.',
  },
  notAnAgent: {
    en: 'This account is not an operations agent. Ask for its address to be added. It must be a Gmail or Google Workspace one.',
    es: 'Esta cuenta no es de un agente de operaciones. Pide que agreguen su correo, que debe ser de Gmail o de Google Workspace.',
  },
  sessionEnded: {
    en: 'Your session has ended. Sign in again.',
    es: 'Tu sesión terminó. Inicia sesión de nuevo.',
  },
  googleRefused: {
    en: 'Google did not sign you in. Try again.',
    es: 'Google no inició tu sesión. Inténtalo de nuevo.',
  },
  startedElsewhere: {
    en: 'That sign-in was not started here. Try again.',
    es: 'Ese inicio de sesión no empezó aquí. Inténtalo de nuevo.',
  },
};
