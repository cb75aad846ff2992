import { defineConfig } from '@playwright/test';
import base from '../../playwright.config.js';

// Installing can mean compiling SQLite.
export default defineConfig(base, {
  testDir: '.',
  testMatch: '*.package.ts',
  outputDir: '../../test-results/package',
  fullyParallel: false,
  timeout: 30 * 60_000,
});
