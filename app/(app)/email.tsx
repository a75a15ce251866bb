export { EmailScreen as default } from '@/src/components/settings/EmailScreen';
