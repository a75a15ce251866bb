import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from '@/functions/src/createFunctions';
import { devServices } from './services';

initializeApp();

export = createFunctions(devServices);
