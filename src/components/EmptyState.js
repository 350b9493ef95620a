import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ILLUSTRATIONS } from '../constants/illustrations';
import { AppText } from './AppText';
import { Button } from './Button';

const MAX_ILLUSTRATION_SIZE = 260;

/** An `ILLUSTRATIONS` picture whose size is `heightRatio` of the window's height. */
export function Illustration({ name, heightRatio = 0.23 }) {
  const size = Math.min(MAX_ILLUSTRATION_SIZE, useWindowDimensions().height * heightRatio);
  return <Image source={ILLUSTRATIONS[name]} alt="" style={[styles.illustration, { width: size, height: size }]} />;
}

/** An empty, error, offline or denied state: an illustration, a title, one sentence and `action` (`Button` props). */
export function EmptyState({ illustration, illustrationHeightRatio, title, message, action, style }) {
  return (
    <View style={[styles.container, style]}>
      <Illustration name={illustration} heightRatio={illustrationHeightRatio} />
      <AppText variant="subtitle" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center' },
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, paddingBottom: 8 },
  message: { maxWidth: 340 },
  action: { marginTop: 12, minWidth: 200 },
});
