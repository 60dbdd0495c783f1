export const texts = {
  title: { en: 'Operations console', es: 'Consola de operaciones' },
  purpose: {
    en: 'Publish loads, review vehicles, watch trips and answer drivers.',
    es: 'Publica cargas, revisa vehículos, sigue los viajes y responde a los conductores.',
  },
  withGoogle: { en: 'Sign in with Google', es: 'Iniciar sesión con Google' },
  asTestAgent: { en: 'Sign in as the test agent', es: 'Entrar como agente de prueba' },
};
