export const auth = {
  en: {
    headline: 'Find your next load',
    pitch: {
      offers: 'Freight offers that fit your truck',
      tracking: 'Trips and photos that work without signal',
      support: 'Support, and discounts on supplies',
    },
    google: 'Sign in with Google',
    cancelled: 'Sign-in was cancelled. Try again when you are ready.',
    failed: 'Google sign-in did not work. Try again.',
    popupBlocked: 'The browser blocked Google’s window. Allow pop-ups for this page and try again.',
    notSetUp: 'Google sign-in is not set up here.',
    unreachable: 'The server cannot be reached. Check your signal and try again.',
    signedOut: 'You were signed out',
    notice: {
      refresh_refused:
        'Your session ended, so your data was removed from this phone. Sign in again to go on.',
      refresh_unknown:
        'The server did not recognise this phone. Sign in with the same Google account to keep what is waiting to be sent.',
    },
    demo: {
      title: 'Demo accounts',
      driver: 'Driver',
      driverHelp: 'Has an approved flatbed',
      owner: 'Owner',
      ownerHelp: 'Has a fleet and a hired driver',
      hired: 'Hired driver',
      hiredHelp: 'Drives the owner’s tractor',
      fleet: 'Fleet on the road',
      fleetHelp: 'An owner with two trucks under way',
      noVehicle: 'No vehicle yet',
      noVehicleHelp: 'Has a profile and nothing else',
      fresh: 'New account',
      freshHelp: 'Starts at profile setup',
    },
    broken: {
      database_in_use: 'The app is open in another tab',
      database_in_useHelp: 'Close the other tab, then try again.',
      insecure_address: 'This address is not secure',
      insecure_addressHelp:
        'The browser only lets the app save your work over https or on localhost. Open it there.',
      other: 'The app cannot open its storage',
      otherHelp: 'Nothing was erased. Unlock the phone, free some space and try again.',
    },
  },
  es: {
    headline: 'Encuentra tu próxima carga',
    pitch: {
      offers: 'Ofertas de carga para tu camión',
      tracking: 'Viajes y fotos que funcionan sin señal',
      support: 'Soporte y descuentos en insumos',
    },
    google: 'Iniciar sesión con Google',
    cancelled: 'Se canceló el inicio de sesión. Inténtalo cuando quieras.',
    failed: 'No se pudo iniciar sesión con Google. Inténtalo de nuevo.',
    popupBlocked:
      'El navegador bloqueó la ventana de Google. Permite las ventanas emergentes e inténtalo de nuevo.',
    notSetUp: 'El inicio de sesión con Google no está configurado aquí.',
    unreachable: 'No hay conexión con el servidor. Revisa tu señal e inténtalo de nuevo.',
    signedOut: 'Se cerró tu sesión',
    notice: {
      refresh_refused:
        'Tu sesión terminó y tus datos se borraron de este teléfono. Inicia sesión para continuar.',
      refresh_unknown:
        'El servidor no reconoció este teléfono. Entra con la misma cuenta de Google para conservar lo pendiente de envío.',
    },
    demo: {
      title: 'Cuentas de demostración',
      driver: 'Conductor',
      driverHelp: 'Tiene un planchón aprobado',
      owner: 'Propietario',
      ownerHelp: 'Tiene flota y un conductor',
      hired: 'Conductor contratado',
      hiredHelp: 'Conduce el tractocamión del propietario',
      fleet: 'Flota en ruta',
      fleetHelp: 'Un propietario con dos camiones en camino',
      noVehicle: 'Aún sin vehículo',
      noVehicleHelp: 'Solo tiene su perfil',
      fresh: 'Cuenta nueva',
      freshHelp: 'Empieza por crear el perfil',
    },
    broken: {
      database_in_use: 'La app está abierta en otra pestaña',
      database_in_useHelp: 'Cierra la otra pestaña e inténtalo de nuevo.',
      insecure_address: 'Esta dirección no es segura',
      insecure_addressHelp:
        'El navegador solo deja guardar tu trabajo con https o en localhost. Abre la app allí.',
      other: 'La app no puede abrir su almacenamiento',
      otherHelp: 'No se borró nada. Desbloquea el teléfono, libera espacio e inténtalo de nuevo.',
    },
  },
};
