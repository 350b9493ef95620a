import { AppText } from './AppText';

/** The one-line name under a pictured option. Accepts `AppText` props. */
export function OptionLabel({ isSelected, ...textProps }) {
  const color = isSelected ? 'text' : 'textSecondary';
  return <AppText variant="captionBold" color={color} align="center" numberOfLines={1} {...textProps} />;
}
