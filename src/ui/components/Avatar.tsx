import type { ReactNode } from 'react';

import { getInitials } from '@core/friends/initials';

import { useColors } from '../theme';
import { radii, type ColorName } from '../tokens';
import { AppText } from './AppText';
import { Column } from './Layout';

type AvatarVariant = 'tonal' | 'primary' | 'secondary' | 'accent';

const VARIANT_COLORS: Record<AvatarVariant, { background: ColorName; text: ColorName }> = {
  tonal: { background: 'secondaryContainer', text: 'secondary' },
  primary: { background: 'primary', text: 'onPrimary' },
  secondary: { background: 'secondary', text: 'onPrimary' },
  accent: { background: 'accent', text: 'onAccent' },
};

interface AvatarProps {
  name: string;
  size?: number;
  variant?: AvatarVariant;
}

/** The initials of `name` on a disc. Decorative: the text beside it carries the name. */
export function Avatar({ name, size = 44, variant = 'tonal' }: AvatarProps): ReactNode {
  const { background, text } = VARIANT_COLORS[variant];
  const backgroundColor = useColors()[background];
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radii.pill, backgroundColor }}
    >
      <AppText
        variant="bodyStrong"
        color={text}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </AppText>
    </Column>
  );
}
