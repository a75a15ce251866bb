import type { Picture } from '@/domain/couple/countdown';
import { SCENERY, type Scenery } from '@/src/constants/togetherColors';
import { useTheme } from '../common/useTheme';

export const useScenery = (picture: Picture): Scenery =>
  SCENERY[picture][useTheme().dark ? 'dark' : 'light'];
