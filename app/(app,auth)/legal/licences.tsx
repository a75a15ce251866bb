export { LicencesScreen as default } from '@/src/components/legal/LicencesScreen';
