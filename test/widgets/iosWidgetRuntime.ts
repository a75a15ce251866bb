import { execFileSync } from 'node:child_process';

const BUNDLE = './node_modules/expo-widgets/bundle';
let runtime;

/** The script that the widget extension loads before a layout, from the sources that Xcode uses. */
export function iosWidgetRuntime(): string {
  const options = {
    entryPoints: [`${BUNDLE}/index.ts`],
    bundle: true,
    jsx: 'automatic',
    logLevel: 'error',
    external: ['react-native'],
    banner: { js: 'var require = () => ({});' },
    alias: {
      expo: `${BUNDLE}/expo-module-stub.ts`,
      react: './test/widgets/reactStub.js',
      'react/jsx-runtime': `${BUNDLE}/jsx-runtime-stub.ts`,
    },
  };
  // esbuild cannot run inside the phone presets' environment.
  const build = `require('esbuild').buildSync(${JSON.stringify(options)})`;
  return (runtime ??= execFileSync(process.execPath, ['-e', build], { encoding: 'utf8' }));
}
