import { manageImportCall } from '@/domain/imports/calls';
import type { BudgetServices } from '../budgets/checkBudgets';
import { callable } from '../platform/callable';
import { takeSteps } from '../platform/steps';
import { closeImport } from './closeImport';
import { openImport } from './openImport';
import { undoImport } from './undoImport';

export const importFunctions = (services: BudgetServices) => ({
  manageImport: callable(manageImportCall, async (input, userId) => {
    switch (input.action) {
      case 'wake':
        return { done: true };
      case 'open':
        await openImport(input.importId, input.opening, { userId, now: services.now() });
        return { done: true };
      case 'close':
        return { done: await closeImport(services, userId, input.importId) };
      case 'undo':
        return {
          done: await takeSteps(undoImport(userId, input.importId, services.now()), services),
        };
    }
  }),
});
