import { create } from 'zustand';

/** The name that Apple gave at sign-in, which onboarding starts from. */
export const useSuggestedNameStore = create(() => ({ name: '' }));
