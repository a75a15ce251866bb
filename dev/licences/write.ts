import { writeFileSync } from 'node:fs';
import { collectLicences } from './collect';

const TARGET = 'src/constants/licences.json';

const licences = collectLicences();
writeFileSync(TARGET, `${JSON.stringify(licences, null, 2)}\n`);
console.log(`Wrote the licences of ${licences.packages.length} packages to ${TARGET}`);
