export { GiftScreen as default } from '@/src/components/vault/GiftScreen';
