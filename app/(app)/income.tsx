export { IncomeScreen as default } from '@/src/components/household/IncomeScreen';
