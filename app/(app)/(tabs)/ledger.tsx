export { LedgerScreen as default } from '@/src/components/ledger/LedgerScreen';
