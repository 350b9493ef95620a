import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';

/** A row with an icon tile, a title, a description and a trailing `accessory`. With `onPress` it is a control. */
export function ListRow({ icon, tint, title, description, accessory, isDestructive, onPress, ...pressableProps }) {
  const color = isDestructive ? 'accent' : 'text';
  const content = (
    <>
      {icon && <IconTile icon={icon} tint={isDestructive ? 'coral' : tint} color={color} />}
      <View style={styles.text}>
        <AppText variant="bodyBold" color={color}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      {accessory}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableScale
      label={title}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.row}
      {...pressableProps}
    >
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1 },
});
