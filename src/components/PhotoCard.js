import { StyleSheet, View } from 'react-native';

import { theme } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { StoredImage } from './StoredImage';

/** A card with the thumbnail of a stored photo, a `title` above `children`, and a trailing `accessory`. */
export function PhotoCard({ path, aspectRatio = 1, title, accessory, children }) {
  return (
    <Card style={styles.card}>
      <StoredImage path={path} style={[styles.thumbnail, { aspectRatio }]} />
      <View style={styles.text}>
        <AppText variant="bodyBold">{title}</AppText>
        {children}
      </View>
      {accessory}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 10, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  thumbnail: { height: 64, borderRadius: theme.radii.tile - 4 },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
