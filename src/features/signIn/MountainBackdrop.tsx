import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { illustrationColors } from '@ui/tokens';

const [NIGHT_COLOR, DUSK_COLOR, GLOW_COLOR] = illustrationColors.sky;

/** From the farthest ridge to the nearest, in a 390 × 260 box. */
const RIDGE_OUTLINES = [
  'M0 78L12 74L26 36L45 4L60 58L74 76L90 76L108 104L128 120L146 118L168 92L190 60L210 30L228 64L246 64L262 104L280 104L298 118L316 124L338 84L362 48L374 26L390 12',
  'M0 166L15 150L30 162L46 182L62 160L76 146L90 102L105 107L120 152L136 160L150 172L165 186L180 178L196 150L210 134L225 94L240 130L256 148L270 180L285 170L300 178L315 160L330 156L345 128L360 100L375 108L390 152',
  'M0 196L15 200L30 228L45 222L60 236L76 218L90 216L105 226L120 238L135 228L150 194L165 190L180 165L196 184L210 192L226 220L240 218L255 238L270 222L285 228L300 232L315 208L330 198L345 186L360 180L375 182L390 196',
];

/** Fills its parent with a dusk sky behind three ridges. */
export function MountainBackdrop(): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 390 640" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={NIGHT_COLOR} />
            <Stop offset="0.5" stopColor={DUSK_COLOR} />
            <Stop offset="0.8" stopColor={GLOW_COLOR} />
          </LinearGradient>
        </Defs>
        <Rect width="390" height="630" fill="url(#sky)" />
        {RIDGE_OUTLINES.map((outline, index) => (
          <Path
            key={index}
            d={`${outline}V262H0Z`}
            transform="translate(0 380)"
            fill={illustrationColors.ridges[index]}
          />
        ))}
      </Svg>
    </View>
  );
}
