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
  plate_taken: {
    en: 'Another approved record has this plate. Reject that one first, or reject this one.',
    es: 'Otro registro aprobado tiene esta placa. Primero rechaza aquel, o rechaza este.',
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
