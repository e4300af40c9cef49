import { defineConfig } from 'vitest/config';

// The app's screens (*.test.tsx) run under Jest, on the iOS and Android presets.
export default defineConfig({
  test: {
    include: ['{apps,packages}/*/{src,test}/**/*.test.ts', '{bench,scripts}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
