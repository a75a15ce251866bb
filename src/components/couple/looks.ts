import type { Picture } from '@/domain/couple/countdown';
import type { ListName } from '@/domain/couple/lists';
import type { Hue } from '@/domain/ledger/category';
import type { IconName } from '../common';

type Looks<Name extends string> = Record<Name, { icon: IconName; hue: Hue }>;

export const LIST_LOOKS: Looks<ListName> = {
  shopping: { icon: 'basket', hue: 'green' },
  todo: { icon: 'checkbox', hue: 'blue' },
  wishlist: { icon: 'gift', hue: 'violet' },
};

export const PICTURE_LOOKS: Looks<Picture> = {
  rings: { icon: 'heart', hue: 'pink' },
  balloons: { icon: 'balloon', hue: 'amber' },
  plane: { icon: 'paper-plane', hue: 'blue' },
};
