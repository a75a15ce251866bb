import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shareModeSchema } from '@/domain/trips/records';
import { MAX_WEIGHT, partOf, weightOf, type ShareDraft } from '@/domain/trips/shareDraft';
import { RADIUS } from '@/src/constants/theme';
import { useFormat } from '@/src/hooks/common/useFormat';
import { themedStyles } from '@/src/hooks/common/useTheme';
import type { ExpenseForm } from '@/src/hooks/trips/useExpenseForm';
import type { TripPerson } from '@/src/hooks/trips/useTripPeople';
import {
  Avatar,
  HStack,
  IconButton,
  Input,
  ListCard,
  Row,
  Section,
  Segmented,
  Text,
} from '../common';
import { PeoplePicker, useSelectAll } from './PeoplePicker';

interface PersonFieldProps {
  person: TripPerson;
  draft: ShareDraft;
  onChange(draft: ShareDraft): void;
}

function WeightStepper({ person: { id, label: name }, draft, onChange }: PersonFieldProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'trips.shares' });
  const weight = weightOf(draft, id);
  const step = (by: number) => () =>
    onChange({ ...draft, weights: { ...draft.weights, [id]: weight + by } });
  return (
    <HStack gap={0}>
      <IconButton
        icon="remove"
        plain
        label={t('fewer', { name })}
        disabled={weight <= 1}
        onPress={step(-1)}
      />
      <Text accessibilityLiveRegion="polite" weight="semibold" figures>
        {t('weight', { weight })}
      </Text>
      <IconButton
        icon="add"
        plain
        label={t('more', { name })}
        disabled={weight >= MAX_WEIGHT}
        onPress={step(1)}
      />
    </HStack>
  );
}

function ExactPart({ person, draft, onChange }: PersonFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row
      title={person.label}
      oneLine
      leading={<Avatar name={person.name} hue={person.hue} />}
      trailing={
        <View style={styles.box}>
          <Input
            aria-label={t('trips.shares.part', { name: person.label })}
            value={draft.parts[person.id] ?? ''}
            placeholder="0"
            inputMode="decimal"
            maxLength={24}
            selectTextOnFocus
            style={styles.part}
            onChangeText={(text) =>
              onChange({ ...draft, parts: { ...draft.parts, [person.id]: text } })
            }
          />
        </View>
      }
    />
  );
}

export function ShareFields({ form, people }: { form: ExpenseForm; people: TripPerson[] }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'trips.shares' });
  const format = useFormat();
  const { draft, setDraft, reading, payment } = form;
  const selection = {
    people,
    chosen: draft.included,
    onChange: (included: string[]) => setDraft({ ...draft, included }),
  };
  const selectAll = useSelectAll(selection);
  const partFor = ({ id }: TripPerson) =>
    reading.shares && payment.amount > 0
      ? format.money(partOf(payment.amount, reading.shares, id), payment.currency)
      : undefined;

  return (
    <Section title={t('title')} action={draft.mode === 'exact' ? undefined : selectAll}>
      <Segmented
        label={t('mode')}
        options={shareModeSchema.options.map((value) => ({ value, label: t(`modes.${value}`) }))}
        value={draft.mode}
        onChange={(mode) => setDraft({ ...draft, mode })}
      />
      {draft.mode === 'exact' ? (
        <ListCard>
          {people.map((person) => (
            <ExactPart key={person.id} person={person} draft={draft} onChange={setDraft} />
          ))}
        </ListCard>
      ) : (
        <PeoplePicker
          {...selection}
          detailOf={partFor}
          controlOf={(person) =>
            draft.mode === 'weighted' && (
              <WeightStepper person={person} draft={draft} onChange={setDraft} />
            )
          }
        />
      )}
    </Section>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    width: 124,
    flexDirection: 'row',
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
  },
  part: { textAlign: 'right' },
}));
