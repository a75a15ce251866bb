import { useRouter, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import type { Hue } from '@/domain/ledger/category';
import { IconTile, ListCard, Row, Section, TILE_INSET, type IconName } from '../common';
import type { RowProps } from '../common/Row';

export const SettingsGroup = ({ title, children }: { title: string; children: ReactNode }) => (
  <Section title={title}>
    <ListCard inset={TILE_INSET}>{children}</ListCard>
  </Section>
);

interface LinkRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'value'> {
  to: Href;
  icon: IconName;
  hue: Hue;
}

export function LinkRow({ to, icon, hue, ...row }: LinkRowProps) {
  const router = useRouter();
  return (
    <Row
      {...row}
      leading={<IconTile icon={icon} hue={hue} />}
      chevron
      onPress={() => router.push(to)}
    />
  );
}
