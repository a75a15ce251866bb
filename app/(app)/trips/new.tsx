export { NewTripScreen as default } from '@/src/components/trips/NewTripScreen';
