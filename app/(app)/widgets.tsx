export { WidgetsScreen as default } from '@/src/components/widgets/WidgetsScreen';
