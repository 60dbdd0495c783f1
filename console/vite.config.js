import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  build: {
    // One file, loaded once a shift at a desk, so that no page goes missing after a deployment.
    chunkSizeWarningLimit: 1200,
    // Libraries say "use client" for server rendering, which the console does not do.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
});
