import { items, link, sendPlainPage, supportLinks } from './plainPage.js';

const TEXTS = {
  en: (days) => ({
    title: 'How Freight Driver uses your data',
    contact: 'Questions and requests',
    sections: {
      'What is collected, and why': [
        'Your Google account’s email and first name, to sign you in.',
        'Your name, national ID, phone, licence and vehicle papers, to check who drives and what.',
        'The steps and photos of each service, with their time and place, as proof of the delivery.',
        'Your precise location from Start until the service ends, even with the app closed, to follow the trip.',
        'Your location when you look for loads near you. That one is not stored.',
        'Your messages to support, your saved routes, and your phone’s model and app errors, to help you.',
      ],
      'Who sees it': [
        'Operations staff see all of it.',
        'A vehicle’s owner sees its driver’s name, phone, and licence category and expiry, and its services with their tracks and photos. The driver sees the owner’s name.',
        'The load’s customer may be shown its progress and its proof of delivery.',
      ],
      'How long it is kept': [
        `Positions for ${days} days, app errors for 30, and the rest while you have an account.`,
      ],
      'What you can do': [
        'In the app, under Account: correct your profile, or download your data.',
        `Withdraw your authorisation by ${link('/delete-account', 'deleting your account')}.`,
      ],
    },
  }),
  es: (days) => ({
    title: 'Cómo trata tus datos Freight Driver',
    contact: 'Consultas y reclamos',
    sections: {
      'Qué se recoge y para qué': [
        'El correo y el nombre de tu cuenta de Google, para iniciar tu sesión.',
        'Tu nombre, cédula, teléfono, licencia y documentos del vehículo, para verificar quién conduce y qué.',
        'Los pasos y las fotos de cada servicio, con su hora y lugar, como prueba de la entrega.',
        'Tu ubicación precisa desde que inicias hasta que termina el servicio, incluso con la app cerrada, para seguir el viaje.',
        'Tu ubicación cuando buscas cargas cerca de ti. Esa no se guarda.',
        'Tus mensajes a soporte, tus rutas guardadas, el modelo de tu teléfono y los errores de la app, para ayudarte.',
      ],
      'Quién los ve': [
        'El personal de operaciones los ve todos.',
        'El propietario de un vehículo ve el nombre, el teléfono y la categoría y el vencimiento de la licencia de su conductor, y sus servicios con recorridos y fotos. El conductor ve el nombre del propietario.',
        'Al cliente de la carga se le puede mostrar su avance y su prueba de entrega.',
      ],
      'Por cuánto tiempo se guardan': [
        `Las ubicaciones, ${days} días; los errores de la app, 30; y lo demás, mientras tengas una cuenta.`,
      ],
      'Qué puedes hacer': [
        'En la app, desde Cuenta: corregir tu perfil o descargar tus datos.',
        `Revocar tu autorización al ${link('/delete-account', 'eliminar tu cuenta')}.`,
      ],
    },
  }),
};

/** Where the app's links to the policy lead: the operator's own, or else what the product does. */
export async function privacyPage(app, { context }) {
  const { policyUrl, positionRetentionDays } = context.settings;
  app.get('/privacy', (request, reply) => {
    if (policyUrl) return reply.redirect(new URL(policyUrl).href);
    const { title, contact, sections } = TEXTS[request.language](positionRetentionDays);
    const body = Object.entries({ ...sections, [contact]: supportLinks(context) })
      .filter(([, lines]) => lines.length > 0)
      .map(([heading, lines]) => `<h2>${heading}</h2><ul>${items(lines)}</ul>`);
    return sendPlainPage(reply, title, body.join('\n'));
  });
}
