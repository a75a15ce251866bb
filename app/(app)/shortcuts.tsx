export { ShortcutsScreen as default } from '@/src/components/capture/ShortcutsScreen';
