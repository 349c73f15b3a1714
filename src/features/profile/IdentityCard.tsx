import type { ReactNode } from 'react';

import type { Profile } from '@core/profile/types';
import { AppText } from '@ui/components/AppText';
import { Avatar } from '@ui/components/Avatar';
import { SummaryCard } from '@ui/components/Card';
import { Column, Row } from '@ui/components/Layout';

export function IdentityCard({ profile }: { profile: Profile }): ReactNode {
  return (
    <SummaryCard>
      <Row gap="lg">
        <Avatar name={profile.displayName ?? profile.email} size={60} variant="secondary" />
        <Column fill>
          <AppText variant="sheetTitle" color="onInverse" numberOfLines={2}>
            {profile.displayName}
          </AppText>
          <AppText variant="secondary" color="onInverseSecondary" numberOfLines={1}>
            {profile.email}
          </AppText>
        </Column>
      </Row>
    </SummaryCard>
  );
}
