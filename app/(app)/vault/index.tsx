export { VaultScreen as default } from '@/src/components/vault/VaultScreen';
