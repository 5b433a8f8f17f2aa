import { memo, type ReactElement } from 'react';

import { AppText } from './AppText';
import type { Action } from './Button';
import { LinkButton } from './LinkButton';
import { Row } from './Row';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: Action;
  variant?: 'heading' | 'bodyStrong';
}

export const SectionHeader = memo(function SectionHeader({
  title,
  detail,
  action,
  variant = 'heading',
}: SectionHeaderProps): ReactElement {
  return (
    <Row justify="space-between" wrap>
      <AppText role="heading" variant={variant}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="secondary" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
      {action && <LinkButton {...action} />}
    </Row>
  );
});
