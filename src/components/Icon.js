import Ionicons from '@expo/vector-icons/Ionicons';

import { theme } from '../constants/theme';

/** A decorative Ionicons glyph in a `theme.colors` color. */
export function Icon({ name, size = 20, color = 'text', style }) {
  return <Ionicons aria-hidden name={name} size={size} color={theme.colors[color]} style={style} />;
}
