import { LoadingScreen } from '@/src/components/common';
import { useAddLink } from '@/src/hooks/capture/useAddLink';

export default function Add() {
  useAddLink();
  return <LoadingScreen />;
}
