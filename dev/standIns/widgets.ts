import { widgetsShownBy } from '@/src/services/widgets';
import { tellPanel } from '../panel/bridge';

export const widgets = widgetsShownBy(async (snapshot) => tellPanel('widgets', snapshot));
