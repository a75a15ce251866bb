import { spawnSync } from 'node:child_process';
import { copyFileSync, existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const MAC_TEXT = '/System/Library/Fonts/Supplemental/Arial Unicode.ttf';
const MAC_EMOJI = '/System/Library/Fonts/Apple Color Emoji.ttc';

/** For each script that Inter lacks: what to ask fontconfig for, and the font that a Mac has. */
const SCRIPTS = {
  'Script=Han': [':lang=ja', MAC_TEXT],
  'Script=Hiragana': [':lang=ja', MAC_TEXT],
  'Script=Katakana': [':lang=ja', MAC_TEXT],
  'Script=Hangul': [':lang=ko', MAC_TEXT],
  'Script=Arabic': [':lang=ar', MAC_TEXT],
  'Script=Hebrew': [':lang=he', MAC_TEXT],
  'Script=Devanagari': [':lang=hi', MAC_TEXT],
  'Script=Thai': [':lang=th', MAC_TEXT],
  Extended_Pictographic: ['emoji', MAC_EMOJI],
  Regional_Indicator: ['emoji', MAC_EMOJI],
} as const;

/** Copies this computer's fallback fonts to a served folder, and lists them in fonts.json. */
export function copySystemFonts(folder: string) {
  const served = Object.entries(SCRIPTS).flatMap(([script, [pattern, onMac]]) => {
    const font = existsSync(onMac)
      ? onMac
      : spawnSync('fc-match', ['--format=%{file}', pattern], { encoding: 'utf8' }).stdout;
    if (!font) return [];
    const name = path.basename(font).replace(/[^\w.]/g, '-');
    if (!existsSync(path.join(folder, name))) copyFileSync(font, path.join(folder, name));
    return [[script, name]];
  });
  writeFileSync(path.join(folder, 'fonts.json'), JSON.stringify(Object.fromEntries(served)));
}
