import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildSync } from 'esbuild';

describe('npm run simulate', () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'simulation-'));
  const scriptPath = path.join(outputDirectory, 'simulation.cjs');
  const runScript = (...args) => spawnSync(process.execPath, [scriptPath, ...args], { encoding: 'utf8' });

  beforeAll(() => {
    buildSync({
      entryPoints: [require.resolve('./main')],
      bundle: true,
      platform: 'node',
      outfile: scriptPath,
    });
  });

  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  it('prints the same match on one worker and on two', () => {
    const [first, second] = ['1', '2'].map((count) => runScript('--match', '--rounds=3', '--workers', count));

    expect(second).toMatchObject({ status: 0, stdout: first.stdout });
  });

  it('exits with code 2 and the usage for an invalid option', () => {
    expect(runScript('--workers=0')).toMatchObject({ status: 2, stderr: expect.stringContaining('Usage:') });
  });
});
