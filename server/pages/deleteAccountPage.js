import { palette } from '@freight/domain/palette';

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
      'Your profile, documents, support chat and recorded positions are erased at once, and every device is signed out. This cannot be undone.',
    kept: 'Past services and their proof photos are kept, without your profile, as the record of those loads.',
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
      'Tu perfil, documentos, chat de soporte y ubicaciones registradas se borran de inmediato, y se cierran todas tus sesiones. No se puede deshacer.',
    kept: 'Los servicios pasados y sus fotos de prueba se conservan, sin tu perfil, como registro de esas cargas.',
  },
};

const escapeHtml = (text) => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
const link = (href, label) => `<a href="${escapeHtml(href)}">${escapeHtml(label)}</a>`;
const items = (lines) => lines.map((line) => `<li>${line}</li>`).join('');

function render(language, { hasApp, email, phone }) {
  const text = TEXTS[language];
  const otherWays = [
    hasApp && link('/app/', text.inBrowser),
    email && `${text.contact}: ${link(`mailto:${email}`, email)}`,
    phone && `${text.contact}: ${link(`tel:${phone}`, phone)}`,
  ].filter(Boolean);

  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${text.title}</title>
<style>
  body { max-width: 36rem; margin: 2rem auto; padding: 0 1.25rem; font: 1rem/1.6 system-ui, sans-serif;
    color: ${palette.text}; background: ${palette.page} }
  h1 { font-size: 1.6rem; line-height: 1.25 }
  h2 { font-size: 1.15rem; margin-top: 2rem }
  li { margin: 0.6rem 0 }
  a { color: ${palette.link}; overflow-wrap: anywhere }
</style>
<main>
<h1>${text.title}</h1>
<ol>${items(text.steps)}</ol>
${otherWays.length > 0 ? `<h2>${text.withoutApp}</h2><ul>${items(otherWays)}</ul>` : ''}
<h2>${text.outcome}</h2>
<p>${text.erased}</p>
<p>${text.kept}</p>
</main>
</html>`;
}

/** The public page that a store listing must link to. */
export async function deleteAccountPage(app, { context: { settings, region }, hasApp }) {
  const ways = { hasApp, email: settings.supportEmail, phone: region.supportPhone };
  app.get('/delete-account', (request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .header('vary', 'accept-language')
      .send(render(request.language, ways)),
  );
}
