import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onStop, runToEnd } from '../stack/processes';
import { ROOT } from '../stack/settings';
import { checkAndroidProject } from './androidProject';
import { checkIosProject } from './iosProject';

/** Prebuild rewrites package.json and leaves two projects behind, so it runs on a copy. */
export async function checkNativeProjects() {
  const copy = mkdtempSync(path.join(tmpdir(), 'twopurse-prebuild-'));
  onStop(() => rmSync(copy, { recursive: true }));
  for (const name of ['app.config.ts', 'package.json', 'index.ts', 'assets', 'plugins']) {
    cpSync(path.join(ROOT, name), path.join(copy, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'), 'junction');

  await runToEnd(['expo', 'prebuild', '--no-install'], {
    cwd: copy,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  checkIosProject(path.join(copy, 'ios'));
  await checkAndroidProject(path.join(copy, 'android'));
  console.log('prebuild: widgets, app group, URL scheme, storage size and permissions are right');
}
