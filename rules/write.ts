import { writeFileSync } from 'node:fs';
import { assembleRules } from './assemble';

writeFileSync('firestore.rules', assembleRules());
