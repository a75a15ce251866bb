import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { groupBy } from '@/domain/values/lists';
import { compareText } from '@/domain/values/text';
import { ROOT } from '../stack/settings';

interface Manifest {
  name: string;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

/** Expo and React Native depend on their own build tools, none of which reaches a phone. */
const BUILD_TOOLS = [
  /^@babel\/(?!runtime)|^@types\/|^@jest\/|^(babel|metro|jest|hermes)-(?!runtime)/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|json-file|local-build|prebuild|metro$|metro-config|plist|router-server|schema)/,
  /^@react-native\/(codegen|community|gradle)|^@grpc\//,
  /^(expo-modules-autolinking|react-devtools-core|schema-utils|commander|glob|yargs|ws)$/,
];
const COPYRIGHT_LINE = /^[ \t]*(copyright (\(c\)|©|\d{4})|©).*$/gim;

const readJson = <Value>(...parts: string[]) =>
  JSON.parse(readFileSync(path.join(ROOT, ...parts), 'utf8')) as Value;

/** The folders of the app's dependencies, and of theirs, as Node would find each. */
function shippedFolders(): string[] {
  const { packages } = readJson<{ packages: Record<string, Manifest> }>('package-lock.json');
  const locate = (from: string, name: string): string => {
    const folder = path.posix.join(from, 'node_modules', name);
    return folder in packages || from === '.' ? folder : locate(path.posix.dirname(from), name);
  };
  const folders = new Set(['']);
  for (const folder of folders) {
    for (const name of Object.keys(packages[folder]?.dependencies ?? {})) {
      if (!BUILD_TOOLS.some((tool) => tool.test(name))) folders.add(locate(folder, name));
    }
  }
  return [...folders].slice(1);
}

const reflowed = (text: string) =>
  text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');

function creditOf(folder: string) {
  const { name, license = '', author = '' } = readJson<Manifest>(folder, 'package.json');
  const notices = readdirSync(path.join(ROOT, folder), { withFileTypes: true })
    .filter((file) => file.isFile() && /^(licen[cs]e|notice)/i.test(file.name))
    .map((file) => readFileSync(path.join(ROOT, folder, file.name), 'utf8'))
    .sort()
    .join('\n\n');
  const holders = [...new Set(notices.match(COPYRIGHT_LINE)?.map((line) => line.trim()))];
  const authorName = (typeof author === 'string' ? author : author.name).replace(/\s*[<(].*/, '');
  return {
    name,
    licence: license,
    holders: holders.join('\n') || authorName,
    terms: reflowed(notices.replace(COPYRIGHT_LINE, '')),
  };
}

/** Each shipped package with its copyright lines, and each distinct licence text once. */
export function collectLicences() {
  const credits = shippedFolders()
    .map(creditOf)
    .filter(({ name }, index, all) => all.findIndex((each) => each.name === name) === index)
    .sort((a, b) => compareText(a.name, b.name));

  /** For a package that names its licence and ships no copy of it. */
  function usualTerms(licence: string): string {
    const copies = credits.filter((each) => each.licence === licence && each.terms);
    const versions = [...groupBy(copies, ({ terms }) => terms)];
    return versions.sort(([, a], [, b]) => b.length - a.length)[0]?.[0] ?? '';
  }

  const texts: string[] = [];
  const packages = credits.map(({ terms: own, ...credit }) => {
    const terms = own || usualTerms(credit.licence);
    if (!texts.includes(terms)) texts.push(terms);
    return { ...credit, text: texts.indexOf(terms) };
  });
  return { packages, texts };
}
