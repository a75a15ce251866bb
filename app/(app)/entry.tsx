export { EntryScreen as default } from '@/src/components/entry/EntryScreen';
