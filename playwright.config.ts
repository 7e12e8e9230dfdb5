import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

const PORT = Number(process.env.PREVIEW_PORT ?? 4173);

function findChromiumPath(): string {
  const command = 'command -v chromium || command -v chromium-browser';
  return execFileSync('sh', ['-c', command], { encoding: 'utf8' }).trim();
}

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e-results',
  fullyParallel: true,
  // A worker spends about a third of its time waiting for the page to become idle.
  workers: Math.min(availableParallelism() + 1, 5),
  reporter: 'dot',
  timeout: 300_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromiumPath(),
      args: [
        // Phones place glyphs at fractional positions; hinting would change text widths.
        '--font-render-hinting=none',
        // Without a GPU, emulating one costs more than software compositing.
        '--disable-gpu',
        '--disable-software-rasterizer',
      ],
    },
    actionTimeout: 15_000,
    timezoneId: 'UTC',
  },
  projects: [
    { name: 'checks', testIgnore: ['screenshots.spec.ts', 'render-benchmark/*'] },
    { name: 'render-benchmark', testMatch: 'render-benchmark.spec.ts', workers: 1 },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: { command: `sirv dev/dist --single --etag --quiet --host 127.0.0.1 --port ${PORT}`, port: PORT },
});
