import {Button, type ButtonProps} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import type {IconDefinition} from '@components/atoms/Icon';
import {IconTile} from '@components/atoms/IconTile';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import type {AsyncAction} from '@hooks/useAsyncAction';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

interface ActionCardProps extends Pick<ButtonProps, 'variant' | 'isDisabled'> {
  kind: 'backup' | 'csv' | 'restore';
  icon: IconDefinition;
  action: AsyncAction;
  /** Shown above the button. */
  children?: ReactNode;
}

export function ActionCard({
  kind,
  icon,
  action,
  children,
  ...buttonProps
}: ActionCardProps) {
  const {t} = useTranslation();
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} />
        <Column isFlexible>
          <Text role="heading" variant="rowTitle">
            {t(`reports.exportAll.${kind}.title`)}
          </Text>
          <Text variant="caption" isSecondary>
            {t(`reports.exportAll.${kind}.message`)}
          </Text>
        </Column>
      </Row>
      {children}
      <Button
        variant="secondary"
        label={t(`reports.exportAll.${kind}.action`)}
        isBusy={action.isBusy}
        onPress={action.run}
        {...buttonProps}
      />
    </Card>
  );
}
