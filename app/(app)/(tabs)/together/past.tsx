export { PastHouseholdsScreen as default } from '@/src/components/household/PastHouseholdsScreen';
