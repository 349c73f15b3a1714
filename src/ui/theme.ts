import { useColorScheme, useWindowDimensions } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { darkColors, fontFamilies, lightColors, type Colors } from './tokens';

const MIN_REGULAR_WIDTH = 360;

function createPaperTheme(baseTheme: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.secondary,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.surfaceVariant,
      onSurface: colors.textPrimary,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.outline,
      error: colors.error,
      backdrop: colors.backdrop,
    },
  };
}

const lightPaperTheme = createPaperTheme(MD3LightTheme, lightColors);
const darkPaperTheme = createPaperTheme(MD3DarkTheme, darkColors);

export function usePaperTheme(): MD3Theme {
  return useColorScheme() === 'dark' ? darkPaperTheme : lightPaperTheme;
}

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** True on a narrow phone or with enlarged text, where side-by-side layouts do not fit. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
