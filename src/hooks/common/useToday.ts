import { createContext, useEffect, useState } from 'react';
import { dayAt, type Day } from '@/domain/values/day';
import { SECOND } from '@/domain/values/duration';
import { useOnForeground } from './useOnForeground';
import { useRequired } from './useRequired';

// Polling also notices a new time zone or a corrected clock, which a timer for midnight would not.
const CHECK_EVERY = 15 * SECOND;

export const TodayContext = createContext<Day | null>(null);

export const useToday = (): Day => useRequired(TodayContext);

export function useDeviceDay(): Day {
  const [day, setDay] = useState(() => dayAt(Date.now()));
  useOnForeground(() => setDay(dayAt(Date.now())));
  useEffect(() => {
    const timer = setInterval(() => setDay(dayAt(Date.now())), CHECK_EVERY);
    return () => clearInterval(timer);
  }, []);
  return day;
}
