import type { ReactNode } from 'react';

import { AppText } from '@ui/components/AppText';
import { Card } from '@ui/components/Card';
import type { IconName } from '@ui/components/Icon';
import { IconBadge } from '@ui/components/IconBadge';
import { Column, Row } from '@ui/components/Layout';

interface LegalSectionProps {
  icon: IconName;
  title: string;
  text: string;
}

export function LegalSection({ icon, title, text }: LegalSectionProps): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <IconBadge icon={icon} />
        <Column fill>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        </Column>
      </Row>
      <AppText color="textSecondary">{text}</AppText>
    </Card>
  );
}
