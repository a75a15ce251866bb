import type { Href } from 'expo-router';
import { create } from 'zustand';

export const useHeldLinkStore = create<{ link: Href | null }>(() => ({ link: null }));
