export const texts = {
  title: { en: 'Proof of delivery', es: 'Prueba de entrega' },
  copiesHelp: {
    en: 'The customer’s copy leaves out site contacts, coordinates, the way to the pickup, and papers that have not been released.',
    es: 'La copia del cliente omite los contactos de los sitios, las coordenadas, el camino al cargue y los documentos sin autorizar.',
  },
  papers: {
    help: {
      en: 'Release it if it shows no pay, phone or national ID.',
      es: 'Autorízala si no muestra pagos, teléfonos ni cédulas.',
    },
    released: { en: 'The customer sees it', es: 'El cliente la ve' },
    held: { en: 'Hidden from the customer', es: 'Oculta para el cliente' },
    release: { en: 'Release', es: 'Autorizar' },
    hold: { en: 'Hide again', es: 'Volver a ocultar' },
  },
  links: {
    title: { en: 'Link for the customer', es: 'Enlace para el cliente' },
    help: {
      en: 'It opens without an account. It shows the stage, the nearest town and the estimated arrival, and then the proof. It ends %{days} days after the service.',
      es: 'Abre sin cuenta. Muestra la etapa, el municipio más cercano y la llegada estimada, y luego la prueba. Vence %{days} días después del servicio.',
    },
    make: { en: 'Make a link', es: 'Crear un enlace' },
    makeAnother: { en: 'Make another link', es: 'Crear otro enlace' },
    madeBy: {
      owner: { en: 'Made by the owner · %{time}', es: 'Creado por el propietario · %{time}' },
      operations: { en: 'Made by operations · %{time}', es: 'Creado por operaciones · %{time}' },
    },
    copy: { en: 'Copy', es: 'Copiar' },
    copied: { en: 'Copied', es: 'Copiado' },
    notCopied: {
      en: 'The browser did not allow copying. Select the link instead.',
      es: 'El navegador no permitió copiar. Selecciona el enlace.',
    },
    revoke: { en: 'Revoke', es: 'Revocar' },
    revokeQuestion: { en: 'Revoke this link?', es: '¿Revocar este enlace?' },
    revokeConfirm: { en: 'Revoke the link', es: 'Revocar el enlace' },
    revokeHelp: {
      en: 'It stops working at once, for everyone who has it.',
      es: 'Deja de funcionar de inmediato para todos los que lo tengan.',
    },
  },
  archive: {
    title: { en: 'Download proofs', es: 'Descargar pruebas' },
    from: { en: 'Delivered from', es: 'Entregado desde' },
    to: { en: 'Delivered until', es: 'Entregado hasta' },
    copy: { en: 'Copy', es: 'Copia' },
    language: { en: 'Language of the proofs', es: 'Idioma de las pruebas' },
    english: { en: 'English', es: 'Inglés' },
    spanish: { en: 'Spanish', es: 'Español' },
    none: {
      en: 'Nothing was delivered on those days. Choose others.',
      es: 'No hubo entregas en esos días. Elige otros.',
    },
    held: {
      one: {
        en: 'One of these proofs has a photo that has not been released, so the customer’s copy leaves it out. Release it on its service’s page.',
        es: 'Una de estas pruebas tiene una foto sin autorizar, que la copia del cliente omite. Autorízala en la página de su servicio.',
      },
      other: {
        en: '%{count} of these proofs have photos that have not been released, so the customer’s copy leaves them out. Release them on each service’s page.',
        es: '%{count} de estas pruebas tienen fotos sin autorizar, que la copia del cliente omite. Autorízalas en la página de cada servicio.',
      },
    },
    submit: { en: 'Download ZIP', es: 'Descargar ZIP' },
  },
};
