export { MerchantRulesScreen as default } from '@/src/components/capture/MerchantRulesScreen';
