import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '@/domain/values/text';
import { explain } from '@/src/hooks/common/feedback';
import { useNewTripForm } from '@/src/hooks/trips/useNewTripForm';
import {
  Avatar,
  Button,
  FormField,
  Header,
  IconButton,
  LeaveDialog,
  ListCard,
  RefusalNotice,
  Row,
  Screen,
  Section,
  Text,
  TextField,
} from '../common';
import { CurrencyField } from '../currency/CurrencyField';

export function NewTripScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'trips' });
  const { form, currency, setCurrency, guests, guard, create, submit } = useNewTripForm();

  return (
    <Screen
      header={<Header title={t('list.create')} closes />}
      footer={
        <>
          <RefusalNotice refusal={create.refusal} />
          <Button label={t('create.submit')} busy={create.pending} onPress={submit} />
        </>
      }
    >
      <FormField
        control={form.control}
        name="name"
        label={t('create.name')}
        placeholder={t('create.nameExample')}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
      />
      <CurrencyField
        label={t('create.currency')}
        hint={t('create.currencyHint')}
        value={currency}
        onChange={setCurrency}
      />
      <Section title={t('create.people')}>
        <Text variant="secondary" color="quiet">
          {t('create.peopleHint')}
        </Text>
        <TextField
          label={t('people.guestName')}
          value={guests.typed}
          error={guests.refusal ? explain(guests.refusal) : undefined}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onChangeText={guests.type}
          onSubmitEditing={guests.addTyped}
        />
        <Button
          label={t('create.add')}
          icon="person-add"
          variant="secondary"
          small
          disabled={!guests.typed.trim()}
          onPress={guests.addTyped}
        />
        {guests.names.length > 0 && (
          <ListCard>
            {guests.names.map((name) => (
              <Row
                key={name}
                title={name}
                leading={<Avatar name={name} hue="slate" />}
                trailing={
                  <IconButton
                    icon="close"
                    plain
                    label={t('create.remove', { name })}
                    onPress={() => guests.remove(name)}
                  />
                }
              />
            ))}
          </ListCard>
        )}
      </Section>
      <LeaveDialog guard={guard} />
    </Screen>
  );
}
