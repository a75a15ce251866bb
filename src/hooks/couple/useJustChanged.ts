import { useEffect, useState } from 'react';
import { SECOND } from '@/domain/values/duration';

const FRESH_FOR = 8 * SECOND;

/** True for a few seconds after a value changes on screen. */
export function useJustChanged(value: string | null): boolean {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    if (value === settled) return;
    const timer = setTimeout(() => setSettled(value), FRESH_FOR);
    return () => clearTimeout(timer);
  }, [value, settled]);
  return value !== settled;
}
