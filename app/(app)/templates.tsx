export { TemplatesScreen as default } from '@/src/components/capture/TemplatesScreen';
