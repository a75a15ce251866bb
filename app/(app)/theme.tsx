export { ThemeScreen as default } from '@/src/components/plus/ThemeScreen';
