import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_REACTION_NOTE_LENGTH, reactionSchema } from '@/domain/reactions/reaction';
import { GUTTER, RADIUS } from '@/src/constants/theme';
import { useSchemaForm } from '@/src/hooks/common/useSchemaForm';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { HStack, IconButton, Input, Labelled } from '../common';

const noteSchema = reactionSchema.pick({ note: true });
const COUNT_FROM = 100;

interface NoteFieldProps {
  sent: string;
  placeholder: string;
  onSend(note: string): void;
  onDraftChange(unsent: boolean): void;
}

/** It has no `maxLength`, which would count an emoji as two characters. */
export function NoteField({ sent, placeholder, onSend, onDraftChange }: NoteFieldProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'reactions' });
  const styles = useStyles();
  const form = useSchemaForm(noteSchema, { note: sent });
  const { value, onChange } = useController({ control: form.control, name: 'note' }).field;
  const send = form.handleSubmit(({ note }) => onSend(note));
  const unsent = value.trim() !== sent;
  useEffect(() => onDraftChange(unsent), [unsent, onDraftChange]);

  const { length } = [...value.trim()];
  const count = t('noteLength', { length, max: MAX_REACTION_NOTE_LENGTH });
  const tooLong = length > MAX_REACTION_NOTE_LENGTH;

  function remove() {
    onChange('');
    onSend('');
  }

  return (
    <Labelled
      label={t('note')}
      error={tooLong ? count : undefined}
      hint={length >= COUNT_FROM ? count : undefined}
    >
      <HStack style={styles.box}>
        <Input
          aria-label={t('note')}
          placeholder={placeholder}
          value={value}
          enterKeyHint="send"
          onChangeText={onChange}
          onSubmitEditing={() => send()}
        />
        {sent && !unsent ? (
          <IconButton icon="close-circle" label={t('removeNote')} plain onPress={remove} />
        ) : (
          <IconButton
            icon="send"
            label={t('send')}
            plain
            disabled={!unsent || tooLong}
            onPress={send}
          />
        )}
      </HStack>
    </Labelled>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    paddingLeft: GUTTER,
    paddingRight: 2,
    borderRadius: RADIUS.feature,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
