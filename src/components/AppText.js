import { Text } from 'react-native';

import { theme } from '../constants/theme';

const HEADING_VARIANTS = ['title', 'subtitle', 'heading'];

/** Text in a `theme.typography` variant and a `theme.colors` color. */
export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  return (
    <Text
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={theme.maxFontScale}
      style={[theme.typography[variant], { color: theme.colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
