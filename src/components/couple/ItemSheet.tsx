import { useTranslation } from 'react-i18next';
import { itemFormSchema, MAX_ITEM_LENGTH, type ListLine } from '@/domain/couple/lists';
import { toTypedAmount } from '@/domain/values/typedAmount';
import { useAction } from '@/src/hooks/common/useAction';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useSchemaForm } from '@/src/hooks/common/useSchemaForm';
import { useListActions, type ItemWords } from '@/src/hooks/couple/useLists';
import { nameIn, type Couple } from '@/src/hooks/household/useCouple';
import { AmountField, Button, Card, Fact, FormField, RefusalNotice, Sheet } from '../common';
import { TakeOnWish } from '../vault/TakeOnWish';

interface ItemSheetProps {
  couple: Couple;
  line: ListLine;
  onClose(): void;
}

function RemoveButton({ couple, line, onClose }: ItemSheetProps) {
  const { t } = useTranslation();
  const { remove } = useListActions(couple);
  function press() {
    onClose();
    remove(line);
  }
  return <Button label={t('couple.remove')} icon="trash" variant="danger" onPress={press} />;
}

function OwnItemSheet(props: ItemSheetProps) {
  const { t } = useTranslation();
  const [{ item }, { currency }] = [props.line, props.couple.ledger];
  const [{ decimalMark }, actions] = [useFormat(), useListActions(props.couple)];
  const { control, formState, handleSubmit } = useSchemaForm(
    itemFormSchema(currency, decimalMark),
    {
      text: item.text,
      price: toTypedAmount(item.price, currency, decimalMark),
    },
  );
  const save = useAction((words: ItemWords) =>
    actions.save({ ...item, ...words }).then(props.onClose),
  );

  return (
    <Sheet title={t(`couple.tabs.${item.list}`)} sticky={formState.isDirty} onClose={props.onClose}>
      <FormField
        control={control}
        name="text"
        label={t('couple.item')}
        maxLength={MAX_ITEM_LENGTH}
      />
      {item.list !== 'todo' && (
        <AmountField control={control} name="price" label={t('couple.price')} currency={currency} />
      )}
      <RefusalNotice refusal={save.refusal} />
      <Button label={t('common.save')} onPress={handleSubmit((words) => save.run(words))} />
      <RemoveButton {...props} />
    </Sheet>
  );
}

/** Only its author rewords an item, but either partner can take it off the list. */
export function ItemSheet(props: ItemSheetProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'couple' });
  const format = useFormat();
  const { couple, line, onClose } = props;
  const [{ item, latest, done }, { me, ledger }] = [line, couple];
  if (item.seat === me.seat && !ledger.archived) return <OwnItemSheet {...props} />;
  return (
    <Sheet title={item.text} onClose={onClose}>
      <Card>
        <Fact label={t('addedBy')} value={nameIn(couple, item.seat)} />
        {item.price !== null && (
          <Fact label={t('price')} value={format.money(item.price, ledger.currency)} />
        )}
        {done && latest && <Fact label={t('tickedBy')} value={nameIn(couple, latest.seat)} />}
      </Card>
      {item.list === 'wishlist' && !done && !ledger.archived && (
        <TakeOnWish couple={couple} wish={item} onDone={onClose} />
      )}
      {!ledger.archived && <RemoveButton {...props} />}
    </Sheet>
  );
}
