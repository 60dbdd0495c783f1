export const tracking = {
  en: {
    sharing: 'Location sharing',
    disclosure: {
      title: 'Share your location during trips',
      phone:
        'From Start until the service ends, Freight Driver collects your location to show the trip to operations and the vehicle owner, even when the app is closed or not in use. Your phone will ask: choose precise location and "Allow all the time" or "Always".',
      web: 'From Start until the service ends, Freight Driver collects your location to show the trip to operations and the vehicle owner. In a browser this works only while this page is open.',
      accept: 'Continue',
      decline: 'Not now',
    },
    cannotStart: 'Location is needed to start',
    trouble: {
      notAsked: 'Location is not allowed yet',
      denied: 'Location is not allowed',
      whileInUse: 'Allowed only while the app is open',
      approximate: 'Location is only approximate',
      off: 'Location is switched off',
      silent: 'The phone has stopped giving positions',
      weak: 'The GPS signal is weak',
    },
    advice: {
      notAsked: 'Allow location so that the trip can be followed.',
      denied: 'In settings, open Location and choose "Allow all the time" or "Always".',
      whileInUse: 'In settings, open Location and choose "Allow all the time" or "Always".',
      approximate: 'In settings, open Location and turn on precise location.',
      off: 'Turn on Location in the settings of your phone.',
      silent:
        'A battery saver may have stopped the app. In settings, set its battery use to unrestricted, and do not swipe it away during a trip.',
      weak: 'Put the phone where it can see the sky, such as by the windscreen.',
      web: 'Allow location for this page from the icon beside its address, and keep the page open.',
    },
    interrupted: {
      title: 'Your phone stopped the tracking',
      body: 'Part of the trip was not recorded. Tap to see how to prevent it.',
      advice:
        'Nothing was recorded for %{duration}. If the phone was on, its battery saver stopped the app. In Battery settings, show all apps, open Freight Driver and choose "Unrestricted" or "Don’t optimise".',
      open: 'Battery settings',
      dismiss: 'Got it',
    },
    allow: 'Allow location',
    ready: 'Allowed. Tracked only during a trip. Offers uses your rough position for the empty km',
    active: 'Sharing your location',
    webOnly: 'In a browser, tracking works only while this page is open.',
    driven: 'Driven',
    lastFix: 'Last position',
    waiting: 'To send',
    noFix: 'None yet',
    stops: 'Stops',
    map: 'Map from %{origin} to %{destination}',
    noPosition: 'No position yet',
    notLoaded: 'The position shows when there is a connection',
    beforeStart: 'The truck shows here once the trip starts',
    standing: 'Stopped for %{duration}',
    stale: 'No recent position',
    staleHelp: 'The phone may have no signal. What it records arrives when it reconnects.',
    weakHelp: 'The phone is sending, but its positions are too vague to show.',
    gaps: {
      one: 'No positions for %{duration}. That stretch is dotted, and counted as a straight line.',
      other:
        'No positions for %{duration} in all. Those %{count} stretches are dotted, and counted as straight lines.',
    },
    openTrip: 'Open the running service',
    simulate: 'Simulate the drive',
    simulateInstead:
      'This browser has not shared its location. In the demo you can simulate the drive instead: a made-up truck follows the route.',
    simulated: 'Simulated drive',
    stopSimulating: 'Stop simulating',
    service: { title: 'Trip in progress', body: 'Sharing your location until the service ends' },
    unsentProof: {
      title: 'Your proof has not been sent yet',
      body: 'Open the app when you have signal to send it. It is saved, and the phone will also try by itself, but that can take hours.',
    },
    cancelledProof: {
      title: 'Your service was cancelled',
      body: 'Your steps and photos arrived, and operations sees them.',
    },
    refusedProof: {
      title: 'Something you saved was not accepted',
      body: 'Open your service to see why.',
    },
  },
  es: {
    sharing: 'Ubicación compartida',
    disclosure: {
      title: 'Comparte tu ubicación durante los viajes',
      phone:
        'Desde que inicias hasta que termina el servicio, Freight Driver recoge tu ubicación para mostrar el viaje a operaciones y al propietario del vehículo, incluso con la app cerrada o sin usar. Tu teléfono te preguntará: elige ubicación precisa y "Permitir todo el tiempo" o "Siempre".',
      web: 'Desde que inicias hasta que termina el servicio, Freight Driver recoge tu ubicación para mostrar el viaje a operaciones y al propietario del vehículo. En un navegador solo funciona con esta página abierta.',
      accept: 'Continuar',
      decline: 'Ahora no',
    },
    cannotStart: 'Se necesita la ubicación para iniciar',
    trouble: {
      notAsked: 'Aún no has permitido la ubicación',
      denied: 'La ubicación no está permitida',
      whileInUse: 'Permitida solo con la app abierta',
      approximate: 'La ubicación es solo aproximada',
      off: 'La ubicación está apagada',
      silent: 'El teléfono dejó de dar posiciones',
      weak: 'La señal del GPS es débil',
    },
    advice: {
      notAsked: 'Permite la ubicación para que se pueda seguir el viaje.',
      denied: 'En ajustes, abre Ubicación y elige "Permitir todo el tiempo" o "Siempre".',
      whileInUse: 'En ajustes, abre Ubicación y elige "Permitir todo el tiempo" o "Siempre".',
      approximate: 'En ajustes, abre Ubicación y activa la ubicación precisa.',
      off: 'Activa la ubicación en los ajustes de tu teléfono.',
      silent:
        'El ahorro de batería pudo detener la app. En ajustes, deja su uso de batería sin restricciones, y no la cierres durante un viaje.',
      weak: 'Pon el teléfono donde vea el cielo, por ejemplo junto al parabrisas.',
      web: 'Permite la ubicación de esta página desde el ícono junto a su dirección, y déjala abierta.',
    },
    interrupted: {
      title: 'Tu teléfono detuvo el seguimiento',
      body: 'Parte del viaje no quedó registrada. Toca para ver cómo evitarlo.',
      advice:
        'No se registró nada durante %{duration}. Si el teléfono estaba prendido, el ahorro de batería detuvo la app. En Ajustes de batería, muestra todas las apps, abre Freight Driver y elige "Sin restricciones" o "No optimizar".',
      open: 'Ajustes de batería',
      dismiss: 'Entendido',
    },
    allow: 'Permitir ubicación',
    ready:
      'Permitida. Solo se rastrea durante un viaje. Ofertas usa tu posición aproximada para los km en vacío',
    active: 'Compartiendo tu ubicación',
    webOnly: 'En un navegador, el seguimiento solo funciona con esta página abierta.',
    driven: 'Recorrido',
    lastFix: 'Última posición',
    waiting: 'Por enviar',
    noFix: 'Ninguna',
    stops: 'Paradas',
    map: 'Mapa de %{origin} a %{destination}',
    noPosition: 'Aún no hay posición',
    notLoaded: 'La posición se verá cuando haya conexión',
    beforeStart: 'El camión se verá aquí cuando inicie el viaje',
    standing: 'Lleva %{duration} detenido',
    stale: 'No hay una posición reciente',
    staleHelp: 'Puede que el teléfono no tenga señal. Lo que registre llegará al reconectarse.',
    weakHelp:
      'El teléfono está reportando, pero sus posiciones son muy imprecisas para mostrarlas.',
    gaps: {
      one: 'Sin posiciones durante %{duration}. Ese tramo va punteado y se cuenta en línea recta.',
      other:
        'Sin posiciones durante %{duration} en total. Esos %{count} tramos van punteados y se cuentan en línea recta.',
    },
    openTrip: 'Abrir el servicio en curso',
    simulate: 'Simular el viaje',
    simulateInstead:
      'Este navegador no compartió su ubicación. En la demostración puedes simular el viaje: un camión ficticio recorre la ruta.',
    simulated: 'Viaje simulado',
    stopSimulating: 'Detener la simulación',
    service: {
      title: 'Viaje en curso',
      body: 'Compartiendo tu ubicación hasta que termine el servicio',
    },
    unsentProof: {
      title: 'Tus comprobantes aún no se han enviado',
      body: 'Abre la app cuando tengas señal para enviarlos. Están guardados y el teléfono también lo intentará solo, pero puede tardar horas.',
    },
    cancelledProof: {
      title: 'Tu servicio fue cancelado',
      body: 'Tus pasos y fotos llegaron, y operaciones los ve.',
    },
    refusedProof: {
      title: 'Algo que guardaste no fue aceptado',
      body: 'Abre tu servicio para ver el motivo.',
    },
  },
};
