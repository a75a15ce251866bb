import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import type { Metafile } from 'esbuild';
import { dependencies } from '@/functions/package.json';
import { runScript, runToEnd } from '../stack/processes';
import { inCache } from '../stack/settings';
import { checkNativeProjects } from './nativeProjects';
import { toolingAmong, undeclaredAmong } from './shipped';

const readJson = <Content>(file: string) => JSON.parse(readFileSync(file, 'utf8')) as Content;

async function checkFunctions() {
  const metafile = inCache('functions.meta.json');
  await runToEnd([
    'npm',
    'run',
    '-s',
    'build:functions',
    '--',
    `--metafile=${metafile}`,
    '--log-level=warning',
  ]);
  const { inputs, outputs } = readJson<Metafile>(metafile);
  const imports = Object.values(outputs).flatMap((output) =>
    output.imports.map((each) => each.path),
  );
  assert.deepEqual(
    {
      toolingInFunctions: toolingAmong(Object.keys(inputs)),
      missingFromFunctionsPackage: undeclaredAmong(imports, dependencies),
    },
    { toolingInFunctions: [], missingFromFunctionsPackage: [] },
  );
  console.log(
    `functions: ${Object.keys(inputs).length} modules, no tooling, every package declared`,
  );
}

async function checkPhoneBundles() {
  const folder = inCache('phones');
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform !== 'linux' || process.arch === 'x64';
  await runToEnd(
    ['expo', 'export', '--platform', 'all', '--source-maps', '--output-dir', folder].concat(
      bytecode ? [] : '--no-bytecode',
    ),
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );

  type Platform = 'ios' | 'android';
  const { fileMetadata } = readJson<{ fileMetadata: Record<Platform, { bundle: string }> }>(
    path.join(folder, 'metadata.json'),
  );
  for (const platform of ['ios', 'android'] as const) {
    const bundle = path.join(folder, fileMetadata[platform].bundle);
    const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
    assert(
      sources.includes('/src/start.tsx'),
      'The source map no longer names files from the root.',
    );
    assert.deepEqual({ platform, tooling: toolingAmong(sources) }, { platform, tooling: [] });
    const size = `${(statSync(bundle).size / 1e6).toFixed(1)} MB of ${bytecode ? 'bytecode' : 'JavaScript'}`;
    console.log(`${platform}: ${sources.length} modules, ${size}, no tooling`);
  }
}

runScript(async () => {
  await checkFunctions();
  await checkNativeProjects();
  await checkPhoneBundles();
});
