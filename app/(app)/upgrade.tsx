export { UpgradeScreen as default } from '@/src/components/plus/UpgradeScreen';
