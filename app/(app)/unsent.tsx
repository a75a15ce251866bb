export { UnsentScreen as default } from '@/src/components/sync/UnsentScreen';
