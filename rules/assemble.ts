import { readdirSync, readFileSync } from 'node:fs';
import { COLLECTION_NAMES, collectionNamed } from '@/domain/records/collections';
import { envelopeSchema } from '@/domain/records/envelope';
import { conditionsFor, listOf } from './shapes';

const ruleFunction = (signature: string, conditions: string[]) =>
  `function ${signature} {\n  return ${conditions.join('\n    && ')};\n}\n`;

function shapeFunctions(): string[] {
  const clientWritten = COLLECTION_NAMES.filter((name) =>
    Object.values(collectionNamed(name).writers).includes('owner'),
  );
  return [
    ruleFunction('envelopeKeys()', [listOf([...Object.keys(envelopeSchema.shape), 'syncedAt'])]),
    ruleFunction('hasEnvelope(d)', conditionsFor(envelopeSchema)),
    ...clientWritten.sort().map((name) => {
      const { schema } = collectionNamed(name);
      return ruleFunction(`${name}Shape(d)`, [
        `d.keys().hasOnly(envelopeKeys().concat(${listOf(Object.keys(schema.shape))}))`,
        ...conditionsFor(schema),
      ]);
    }),
  ];
}

/** Joins the access rules in this folder with field checks made from the domain's schemas. */
export function assembleRules(): string {
  const access = readdirSync('rules')
    .filter((file) => file.endsWith('.rules'))
    .sort()
    .map((file) => readFileSync(`rules/${file}`, 'utf8'));
  const body = [...access, ...shapeFunctions()].join('\n').replace(/^(?=.)/gm, '    ');
  return `// Written by \`npm run rules\` from rules/*.rules and the schemas in domain/.
rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
${body}  }
}
`;
}
