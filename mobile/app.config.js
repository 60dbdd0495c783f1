const VARIANTS = {
  development: { name: 'Freight Driver (Dev)', idSuffix: '.dev' },
  preview: { name: 'Freight Driver (Preview)', idSuffix: '.preview' },
  production: { name: 'Freight Driver', idSuffix: '' },
};

export default function appConfig() {
  const variant = VARIANTS[process.env.APP_VARIANT ?? 'development'];
  return {
    name: variant.name,
    slug: 'freight-driver',
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    web: { name: VARIANTS.production.name, output: 'single' },
    // The server has the web build under /app; phones take their assets from the binary.
    experiments: { baseUrl: process.env.WEB_BASE_URL },
    extra: { apiUrl: process.env.API_URL },
  };
}
