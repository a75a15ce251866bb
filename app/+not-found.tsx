export { MissingScreen as default } from '@/src/components/common';
