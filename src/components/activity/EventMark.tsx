import { View } from 'react-native';
import type { Happening, HappeningOf } from '@/domain/activity/event';
import type { Hue } from '@/domain/ledger/category';
import { RADIUS } from '@/src/constants/theme';
import { themedStyles, useTheme } from '@/src/hooks/common/useTheme';
import type { Partner } from '@/src/hooks/household/useCouple';
import { Avatar, Icon, type IconName } from '../common';

type Kind = HappeningOf<'entry'>['action'] | Exclude<Happening['type'], 'entry'>;

const SIGNS: Record<Kind, [IconName, Hue]> = {
  create: ['add', 'green'],
  recur: ['repeat', 'green'],
  edit: ['pencil', 'blue'],
  delete: ['trash', 'coral'],
  restore: ['arrow-undo', 'teal'],
  lostEdit: ['cloud-offline', 'slate'],
  lostDelete: ['cloud-offline', 'slate'],
  settlement: ['swap-horizontal', 'teal'],
  split: ['pie-chart', 'violet'],
  budget: ['speedometer', 'amber'],
  import: ['download', 'blue'],
  membership: ['people', 'pink'],
};

/** Who did it, with a small sign of what. */
export function EventMark({ actor, what }: { actor: Partner; what: Happening }) {
  const [styles, { hues }] = [useStyles(), useTheme()];
  const [icon, hue] = SIGNS[what.type === 'entry' ? what.action : what.type];
  return (
    <View>
      <Avatar {...actor} size={40} />
      <View style={[styles.sign, { backgroundColor: hues[hue].solid }]}>
        <Icon name={icon} size={11} color="card" />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  sign: {
    position: 'absolute',
    right: -5,
    bottom: -4,
    width: 21,
    height: 21,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.card,
  },
}));
