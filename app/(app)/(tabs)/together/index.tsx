export { TogetherScreen as default } from '@/src/components/together/TogetherScreen';
