export const accountMessages = {
  phone_taken: {
    en: 'Another account has this phone number. If it is yours, contact support.',
    es: 'Otra cuenta tiene este teléfono. Si es tuyo, comunícate con soporte.',
  },
  national_id_taken: {
    en: 'Another account has this national ID. If it is yours, contact support.',
    es: 'Otra cuenta tiene esta cédula. Si es tuya, comunícate con soporte.',
  },
  account_on_service: {
    en: 'Finish or cancel your active services before you delete the account',
    es: 'Termina o cancela tus servicios activos antes de eliminar la cuenta',
  },
  role_on_service: {
    en: 'You are the driver of an active service, so you must keep the driver role and your licence until it ends',
    es: 'Eres el conductor de un servicio activo: debes conservar el rol de conductor y tu licencia hasta que termine',
  },
  licence_photo_outdated: {
    en: 'The licence has changed. Take a photo of the new one.',
    es: 'La licencia cambió. Toma una foto de la nueva.',
  },
  consent_required: {
    en: 'To go on, tick the box to authorise the use of your data',
    es: 'Para continuar, marca la casilla y autoriza el tratamiento de tus datos',
  },
  account_suspended: {
    en: 'Your account is suspended, so you cannot accept loads. Contact support.',
    es: 'Tu cuenta está suspendida y no puedes aceptar cargas. Comunícate con soporte.',
  },
  driver_suspended: {
    en: 'This vehicle’s driver is suspended. Choose another driver, or contact support.',
    es: 'El conductor de este vehículo está suspendido. Elige otro conductor o comunícate con soporte.',
  },
  owner_suspended: {
    en: 'This vehicle’s owner is suspended, so it cannot take loads. Contact support.',
    es: 'El propietario de este vehículo está suspendido, así que no puede tomar cargas. Comunícate con soporte.',
  },
  driver_on_service: {
    en: 'The driver cannot be changed while the vehicle is on an active service. Wait for it to end, or cancel it.',
    es: 'No puedes cambiar el conductor mientras el vehículo tenga un servicio activo. Espera a que termine o cancélalo.',
  },
  invitation_gone: {
    en: 'You have no invitation to drive this vehicle. Its owner may have withdrawn it.',
    es: 'No tienes una invitación para conducir este vehículo. Puede que el propietario la haya retirado.',
  },
  download_expired: {
    en: 'This link has expired. Ask for the download again.',
    es: 'Este enlace venció. Pide la descarga de nuevo.',
  },
  driver_unknown: {
    en: 'No registered driver has this phone number. Ask them to sign up as a driver first.',
    es: 'Ningún conductor registrado tiene este teléfono. Pídele que primero se registre como conductor.',
  },
  too_many_lookups: {
    en: 'Too many phone or ID numbers were tried. Try again in a few minutes.',
    es: 'Probaste demasiados teléfonos o cédulas. Intenta de nuevo en unos minutos.',
  },
  owner_only: { en: 'Only the owner can do this', es: 'Solo el propietario puede hacer esto' },
  record_deleted: {
    en: 'This was deleted. Add it again as a new one.',
    es: 'Este registro fue eliminado. Agrégalo de nuevo.',
  },
  plate_repeated: {
    en: 'You have already added this plate. Open it from Vehicles to change it.',
    es: 'Ya agregaste esta placa. Ábrela desde Vehículos para modificarla.',
  },
  plate_taken: {
    en: 'Another record was approved with this plate. Reject that one first, or reject this one.',
    es: 'Otro registro fue aprobado con esta placa. Primero rechaza aquel, o rechaza este.',
  },
  edit_clash: {
    en: 'Someone else changed this too. Compare both versions and choose.',
    es: 'Alguien más también cambió esto. Compara las dos versiones y elige.',
  },
  changed_meanwhile: {
    en: 'This was changed to %{value} after you saw it',
    es: 'Esto cambió a %{value} después de que lo viste',
  },
  record_changed: {
    en: 'This changed after you opened it. Look at it again.',
    es: 'El registro cambió después de que lo abriste. Revísalo de nuevo.',
  },
};
