export const texts = {
  title: { en: 'People', es: 'Personas' },
  search: { en: 'Phone, national ID or name', es: 'Teléfono, cédula o nombre' },
  start: { en: 'Find a driver or an owner', es: 'Busca a un conductor o propietario' },
  startHelp: {
    en: 'Write to them, or release a phone or national ID that they claimed falsely.',
    es: 'Escríbele, o libera un teléfono o una cédula que haya registrado sin ser suyos.',
  },
  noMatch: { en: 'Nobody matches', es: 'Nadie coincide' },
  noMatchHelp: {
    en: 'A phone or national ID has to be typed in full. If nobody holds it, it is free to use.',
    es: 'Escribe el teléfono o la cédula completos. Si nadie tiene ese número, está libre.',
  },
  phone: { en: 'Phone', es: 'Teléfono' },
  nationalId: { en: 'National ID', es: 'Cédula' },
  account: { en: 'Google account', es: 'Cuenta de Google' },
  role: { en: 'Role', es: 'Rol' },
  registered: { en: 'Registered', es: 'Registro' },
  licence: { en: 'Driver’s licence', es: 'Licencia de conducción' },
  licenceNumber: { en: 'Licence %{number}', es: 'Licencia %{number}' },
  write: { en: 'Write to them', es: 'Escribirle' },
  release: {
    phone: { en: 'Release phone', es: 'Liberar teléfono' },
    nationalId: { en: 'Release ID', es: 'Liberar cédula' },
  },
  releaseQuestion: { en: 'Release %{value}?', es: '¿Liberar %{value}?' },
  releaseConfirm: { en: 'Release', es: 'Liberar' },
  releaseHelp: {
    en: 'It is taken off %{name}’s profile, so that its real holder can register with it.',
    es: 'El número se quita del perfil de %{name} para que su verdadero titular pueda registrarse con él.',
  },
  released: { en: 'Released %{value}.', es: 'Se liberó %{value}.' },
  isReleased: { en: 'Released', es: 'Se liberó' },
};
