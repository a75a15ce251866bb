import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { profileSchema } from '@/domain/account/collections';
import { MAX_NAME_LENGTH } from '@/domain/values/text';
import { RADIUS } from '@/src/constants/theme';
import { useAction } from '@/src/hooks/common/useAction';
import { useSchemaForm } from '@/src/hooks/common/useSchemaForm';
import { themedStyles, useTheme } from '@/src/hooks/common/useTheme';
import { useCurrentCouple } from '@/src/hooks/household/useCouple';
import { useHasPlus } from '@/src/hooks/plus/usePlus';
import { useProfile, useUpdateProfile } from '@/src/hooks/session/useProfile';
import { useSignInMethods } from '@/src/hooks/session/useSignInMethods';
import {
  Avatar,
  Badge,
  Button,
  FormField,
  HStack,
  Icon,
  RefusalNotice,
  Sheet,
  Text,
  Touchable,
  VStack,
} from '../common';

const renameSchema = profileSchema.pick({ displayName: true });

function RenameSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const [{ displayName }, updateProfile] = [useProfile(), useUpdateProfile()];
  const { control, formState, handleSubmit } = useSchemaForm(renameSchema, { displayName });
  const save = useAction(() => handleSubmit((name) => updateProfile(name).then(onClose))());
  return (
    <Sheet title={t('settings.rename')} sticky={formState.isDirty} onClose={onClose}>
      <FormField
        control={control}
        name="displayName"
        label={t('signIn.onboarding.name')}
        hint={t('signIn.onboarding.nameHint')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        onSubmitEditing={() => save.run()}
      />
      <RefusalNotice refusal={save.refusal} />
      <Button label={t('common.save')} onPress={save.run} />
    </Sheet>
  );
}

export function ProfileCard() {
  const { t } = useTranslation();
  const [styles, { fills }] = [useStyles(), useTheme()];
  const [{ displayName }, { email }] = [useProfile(), useSignInMethods()];
  const [couple, plus] = [useCurrentCouple(), useHasPlus()];
  const [renaming, setRenaming] = useState(false);

  return (
    <LinearGradient
      testID="profile"
      colors={[fills.household, fills.sub]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <View style={styles.halo}>
        <Avatar name={displayName} hue="blue" size={80} />
      </View>
      <VStack gap={2} style={styles.words}>
        <Text variant="title" color="onFill" align="center">
          {displayName}
        </Text>
        {!!email && (
          <Text variant="secondary" color="onFill" align="center" numberOfLines={1}>
            {email}
          </Text>
        )}
      </VStack>
      {(couple || plus) && (
        <HStack justify="center" style={styles.words}>
          {couple && (
            <Badge
              tone="onFill"
              icon="people"
              label={t('home.with', { name: couple.partner.name })}
            />
          )}
          {plus && (
            <View>
              <Badge tone="onFill" icon="sparkles" label={t('settings.plus')} />
            </View>
          )}
        </HStack>
      )}
      <Touchable
        aria-label={t('settings.rename')}
        onPress={() => setRenaming(true)}
        style={styles.edit}
      >
        <Icon name="pencil" size={18} color="onFill" />
      </Touchable>
      {renaming && <RenameSheet onClose={() => setRenaming(false)} />}
    </LinearGradient>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { alignItems: 'center', gap: 10, padding: 20, borderRadius: RADIUS.feature },
  halo: { padding: 4, borderRadius: RADIUS.round, backgroundColor: colors.fillTrack },
  words: { alignSelf: 'stretch' },
  edit: {
    position: 'absolute',
    top: 12,
    right: 12,
    alignItems: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.fillShade,
  },
}));
