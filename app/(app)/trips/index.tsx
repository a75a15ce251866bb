export { TripsScreen as default } from '@/src/components/trips/TripsScreen';
