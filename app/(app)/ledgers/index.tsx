export { LedgersScreen as default } from '@/src/components/subLedgers/LedgersScreen';
