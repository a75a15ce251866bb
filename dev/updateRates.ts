import { writeFileSync } from 'node:fs';
import published from '@fawazahmed0/currency-api/v1/currencies/usd.json';
import Big from 'big.js';
import { rateTableSchema } from '@/domain/fx/rates';
import { isCurrency } from '@/domain/values/currency';

const TARGET = 'functions/src/fx/bundledRates.json';

const rates = Object.entries(published.usd)
  .map(([code, rate]) => [code.toUpperCase(), new Big(rate).toFixed()] as const)
  .filter(([code]) => isCurrency(code));
const table = rateTableSchema.parse({
  date: published.date,
  base: 'USD',
  rates: Object.fromEntries(rates),
});

writeFileSync(TARGET, `${JSON.stringify(table, null, 2)}\n`);
console.log(`Wrote ${rates.length} rates of ${table.date} to ${TARGET}`);
