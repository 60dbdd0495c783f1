import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  build: {
    // The style sheets override each other in the order of their imports.
    cssCodeSplit: false,
    // Libraries say "use client" for server rendering, which the console does not do.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
});
