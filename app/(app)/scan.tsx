import { EntryScreen } from '@/src/components/entry/EntryScreen';

export default function Scan() {
  return <EntryScreen scanFirst />;
}
