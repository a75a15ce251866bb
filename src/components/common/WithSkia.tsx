import { Suspense, type ReactNode } from 'react';
import { useSkiaLoaded } from '@/src/hooks/common/useSkiaLoaded';

/** Wraps a `lazy()` component that imports Skia, which is kept out of the app's start. */
export const WithSkia = ({ fallback, children }: { fallback?: ReactNode; children: ReactNode }) =>
  useSkiaLoaded() ? <Suspense fallback={fallback}>{children}</Suspense> : fallback;
