import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addressOf, type GoalView } from '@/src/hooks/goals/useGoals';
import type { ManageGoal } from '@/src/hooks/goals/useManageGoal';
import { Dialog, IconButton, IconTile, ListCard, Row, Sheet, TILE_INSET } from '../common';

/** What a goal's author can do to it. */
export function GoalMenu({ view, manage }: { view: GoalView; manage: ManageGoal }) {
  const { t } = useTranslation();
  const router = useRouter();
  const [showing, show] = useState<'menu' | 'question' | null>(null);
  const { goal, contributions } = view;
  const closing = (act: () => void) => () => {
    show(null);
    act();
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('goals.options')}
        onPress={() => show('menu')}
      />
      {showing === 'menu' && (
        <Sheet title={goal.name} onClose={() => show(null)}>
          <ListCard inset={TILE_INSET}>
            <Row
              title={t('goals.edit')}
              leading={<IconTile icon="pencil" />}
              onPress={closing(() =>
                router.push({ pathname: '/goal-form', params: addressOf(view) }),
              )}
            />
            {goal.status === 'active' && (
              <Row
                title={t('goals.finish')}
                subtitle={t('goals.finishHint')}
                leading={<IconTile icon="checkmark-done" hue="green" />}
                onPress={closing(() => manage.run('finish'))}
              />
            )}
            <Row
              title={t('goals.remove')}
              titleColor="danger"
              leading={<IconTile icon="trash" hue="coral" />}
              onPress={() => show('question')}
            />
          </ListCard>
        </Sheet>
      )}
      {showing === 'question' && (
        <Dialog
          title={t('goals.removeTitle', { name: goal.name })}
          message={t('goals.removeMessage', { count: contributions.length })}
          confirmLabel={t('common.delete')}
          destructive
          busy={manage.pending}
          refusal={manage.refusal}
          onConfirm={() => manage.run('delete')}
          onCancel={closing(manage.reset)}
        />
      )}
    </>
  );
}
