import { isBuiltin } from 'node:module';

/** Of some paths from the repository's root, those that must never ship. */
export const toolingAmong = (files: string[]): string[] =>
  files
    .map((file) => file.replace(/^\//, ''))
    .filter(
      (file) => !file.includes('node_modules/') && /^(dev|test|bench)\/|\.test\.\w+$/.test(file),
    );

/** The packages that some imports need and a package.json does not list. */
export function undeclaredAmong(imports: string[], dependencies: object): string[] {
  const packages = imports
    .filter((name) => !isBuiltin(name))
    .map((name) => name.split('/', name.startsWith('@') ? 2 : 1).join('/'));
  return [...new Set(packages)].filter((name) => !Object.hasOwn(dependencies, name));
}
