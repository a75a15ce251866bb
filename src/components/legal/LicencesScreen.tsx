import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import licences from '@/src/constants/licences.json';
import { GUTTER } from '@/src/constants/theme';
import { CardSlice, Header, ListCard, Row, Screen, Section, Sheet, Text, VStack } from '../common';

const { packages, texts } = licences;
type Credit = (typeof packages)[number];

function DataCredits() {
  const { t } = useTranslation(undefined, { keyPrefix: 'legal.licences' });
  return (
    <VStack gap={12}>
      <Section title={t('data')}>
        <ListCard>
          {t('credits', { returnObjects: true }).map(({ heading, body }) => (
            <Row key={heading} title={heading} subtitle={body} />
          ))}
        </ListCard>
      </Section>
      <Section title={t('software')}>{null}</Section>
    </VStack>
  );
}

export function LicencesScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'legal.licences' });
  const [open, setOpen] = useState<Credit | null>(null);
  return (
    <Screen header={<Header title={t('title')} />} fixed>
      <FlatList
        data={packages}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={DataCredits}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === packages.length - 1}>
            <Row title={item.name} subtitle={item.licence} chevron onPress={() => setOpen(item)} />
          </CardSlice>
        )}
      />
      {open && (
        <Sheet title={open.name} tall onClose={() => setOpen(null)}>
          {!!open.holders && (
            <Text variant="secondary" weight="medium">
              {open.holders}
            </Text>
          )}
          <Text variant="secondary" color="quiet">
            {texts[open.text]}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: GUTTER, paddingVertical: 12 } });
