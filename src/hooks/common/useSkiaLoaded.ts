import { useQuery } from '@tanstack/react-query';
import { useServices } from '../session/runtime';

export function useSkiaLoaded(): boolean {
  const { graphics } = useServices();
  return useQuery({
    queryKey: ['skia'],
    queryFn: () => graphics.load().then(() => true),
    staleTime: Infinity,
    networkMode: 'always',
  }).isSuccess;
}
