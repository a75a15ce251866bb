export { MeScreen as default } from '@/src/components/settings/MeScreen';
