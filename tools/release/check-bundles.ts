/** Checks the output of `npm run export:release`: the size of each bundle and the modules in it. */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'build/release/_expo/static/js';
const MAX_BYTECODE_BYTES = 6_500_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|test|tools)\/|^\/src\/.*\.test\.tsx?$/;
/** Its presence also shows that source paths have the form that the pattern expects. */
const STORAGE_ADAPTER_SOURCE = '/src/storage/mmkv-storage.ts';
/** Compiled components import it. They would cache MobX reads and render stale values. */
const REACT_COMPILER_SOURCE = '/node_modules/react/compiler-runtime.js';

function checkBundle(platform: string): void {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (fileName === undefined) throw new Error(`${directory} has no .hbc file`);

  const bytecodePath = path.join(directory, fileName);
  const byteCount = statSync(bytecodePath).size;
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(`${platform} bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`);
  }

  const { sources } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8')) as { sources: string[] };
  if (!sources.includes(STORAGE_ADAPTER_SOURCE))
    throw new Error(`${platform} bundle lacks ${STORAGE_ADAPTER_SOURCE}`);
  if (sources.includes(REACT_COMPILER_SOURCE))
    throw new Error(`${platform} bundle uses React Compiler; set experiments.reactCompiler to false`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${platform} bundle contains development sources: ${developmentSources.join(', ')}`);
  }

  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode, no development source among ${sources.length} modules`,
  );
}

for (const platform of ['ios', 'android']) checkBundle(platform);
