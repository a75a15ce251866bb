import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { createInstance } from 'i18next';
import { interpret } from '@/domain/csv/interpret';
import type { Question, Refusal, SkipReason } from '@/domain/csv/problems';
import { readTable, sizeRefusal } from '@/domain/csv/table';
import { currencyOfLocale } from '@/domain/reading/currencySigns';
import { isCurrency } from '@/domain/values/currency';
import { toDecimal } from '@/domain/values/money';
import { csv } from '@/src/locales/en/csv';

const USAGE = 'Usage: npm run -s inspect -- csv FILE --locale en-US --currency USD';

async function loadWording() {
  const t = await createInstance().init({
    lng: 'en',
    resources: { en: { translation: { csv } } },
    interpolation: { escapeValue: false },
  });
  return {
    refusal: (refusal: Refusal) => t(`csv.refusal.${refusal.code}`, { ...refusal }),
    reason: (reason: SkipReason) => t(`csv.skipped.${reason.code}`, { ...reason }),
    question: (question: Question) => t(`csv.question.${question.code}`, { ...question }),
  };
}

/** Prints what importing a file into a private ledger would add. */
export async function inspectCsv(args: string[]): Promise<void> {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { locale: { type: 'string' }, currency: { type: 'string' } },
  });
  const [file] = positionals;
  if (!file || positionals.length > 1) throw new Error(USAGE);
  const locale = values.locale?.replace('_', '-') ?? 'en-US';
  const currency = values.currency?.toUpperCase() ?? currencyOfLocale(locale);
  if (!isCurrency(currency)) throw new Error(`${currency} is not an ISO 4217 currency. ${USAGE}`);

  const wording = await loadWording();
  const tooLarge = sizeRefusal((await stat(file)).size);
  if (tooLarge) throw new Error(wording.refusal(tooLarge));
  const { table, refusal } = readTable(await readFile(file));
  if (refusal) throw new Error(wording.refusal(refusal));

  const { entries, skipped, questions } = interpret(table, { locale, currency });
  const report = {
    entries: entries.map(({ date, amount, currency, category, payee, note }) => ({
      date,
      amount: toDecimal(amount, currency),
      currency,
      category,
      payee,
      note,
    })),
    skipped: skipped.map(({ line, reason }) => ({ line, reason: wording.reason(reason) })),
    questions: questions.map(wording.question),
  };
  console.log(JSON.stringify(report, null, 2));
}
