import type {IconDefinition} from '@components/atoms/Icon';
import {IconTile} from '@components/atoms/IconTile';
import {Text} from '@components/atoms/Text';
import {ListRow} from '@components/molecules/ListRow';
import {useTranslation} from 'react-i18next';

interface QuestionRowProps {
  icon: IconDefinition;
  title: string;
  answer: string | null | undefined;
  /** `answer` is the importer's assumption, not the user's choice. */
  isAssumed?: boolean;
  onPress(): void;
}

export function QuestionRow({
  icon,
  title,
  answer,
  isAssumed,
  onPress,
}: QuestionRowProps) {
  const {t} = useTranslation();
  return (
    <ListRow
      leading={
        <IconTile icon={icon} tone={answer && !isAssumed ? 'info' : 'amber'} />
      }
      title={title}
      subtitle={
        answer ?? (
          <Text variant="captionBold" color="amberText">
            {t('import.questions.unanswered')}
          </Text>
        )
      }
      onPress={onPress}
    />
  );
}
