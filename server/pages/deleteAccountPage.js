import { LIMITS } from '@freight/domain/limits';
import { items, link, sendPlainPage, supportLinks } from './plainPage.js';

const TEXTS = {
  en: {
    title: 'Delete your Freight Driver account',
    steps: [
      'Open the app and sign in with your Google account.',
      'Finish or cancel any active service.',
      'Go to Account, tap Delete account, and confirm.',
    ],
    withoutApp: 'If you no longer have the app',
    inBrowser: 'Take the same steps in your browser',
    contact: 'Ask support for help',
    outcome: 'What is deleted',
    erased:
      'Your profile, documents and support chat are erased at once, and every device is signed out. This cannot be undone.',
    kept: `A service is the other party’s proof too, so it keeps your name and its track until ${LIMITS.proofKeptDays} days after its end. It then stays, with its plate and photos, as the record of that load.`,
  },
  es: {
    title: 'Elimina tu cuenta de Freight Driver',
    steps: [
      'Abre la aplicación e inicia sesión con tu cuenta de Google.',
      'Termina o cancela tus servicios activos.',
      'Entra a Cuenta, toca Eliminar cuenta y confirma.',
    ],
    withoutApp: 'Si ya no tienes la aplicación',
    inBrowser: 'Sigue los mismos pasos en tu navegador',
    contact: 'Pide ayuda a soporte',
    outcome: 'Qué se elimina',
    erased:
      'Tu perfil, documentos y chat de soporte se borran de inmediato, y se cierran todas tus sesiones. No se puede deshacer.',
    kept: `Un servicio también es la prueba de la otra parte, así que conserva tu nombre y su recorrido hasta ${LIMITS.proofKeptDays} días después de terminar. Luego queda, con su placa y sus fotos, como registro de esa carga.`,
  },
};

/** The public page that a store listing must link to. */
export async function deleteAccountPage(app, { context, hasApp }) {
  app.get('/delete-account', (request, reply) => {
    const text = TEXTS[request.language];
    const otherWays = [
      ...(hasApp ? [link('/app/', text.inBrowser)] : []),
      ...supportLinks(context).map((support) => `${text.contact}: ${support}`),
    ];
    const body = `<ol>${items(text.steps)}</ol>
${otherWays.length > 0 ? `<h2>${text.withoutApp}</h2><ul>${items(otherWays)}</ul>` : ''}
<h2>${text.outcome}</h2>
<p>${text.erased}</p>
<p>${text.kept}</p>`;
    return sendPlainPage(reply, text.title, body);
  });
}
