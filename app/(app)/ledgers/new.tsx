export { NewLedgerScreen as default } from '@/src/components/subLedgers/NewLedgerScreen';
