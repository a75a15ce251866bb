import { useTranslation } from 'react-i18next';
import type { Question } from '@/domain/csv/problems';
import { useFormat } from '@/src/hooks/common/useFormat';
import { AdaptiveStack, Button, Card, HStack, IconTile, Text, VStack } from '../common';

/** The question, the answer that keeps the reading, and the one that changes it. */
function useQuestionWords(question: Question): [text: string, accept: string, reject: string] {
  const { t } = useTranslation();
  const format = useFormat();
  const ask = (values = {}) => t(`csv.question.${question.code}`, { ...question, ...values });
  switch (question.code) {
    case 'dateOrder': {
      const day = format.day(question.day, 'dated');
      const otherDay = format.day(question.otherDay, 'dated');
      return [ask({ day, otherDay }), day, otherDay];
    }
    case 'signsAsWritten':
      return [ask(), t('imports.questions.moneyIn'), t('imports.questions.purchases')];
    case 'fee':
      return [ask(), t('imports.questions.onTop'), t('imports.questions.included')];
    default:
      return [ask(), t('imports.questions.yes'), t('imports.questions.no')];
  }
}

interface QuestionCardProps {
  question: Question;
  detail?: string;
  onAccept(): void;
  onReject(): void;
}

export function QuestionCard({ question, detail, onAccept, onReject }: QuestionCardProps) {
  const [text, accept, reject] = useQuestionWords(question);
  return (
    <Card testID="import-question">
      <HStack gap={12}>
        <IconTile icon="help" hue="amber" />
        <VStack gap={4} grow>
          <Text weight="medium">{text}</Text>
          {!!detail && (
            <Text variant="caption" color="quiet">
              {detail}
            </Text>
          )}
        </VStack>
      </HStack>
      <AdaptiveStack>
        <Button label={accept} variant="secondary" small grow onPress={onAccept} />
        <Button label={reject} variant="neutral" small grow onPress={onReject} />
      </AdaptiveStack>
    </Card>
  );
}
