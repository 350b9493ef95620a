import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Illustration } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';

/** An illustration, a title and a message above `children`. Accepts `Screen` props. */
export function PermissionLayout({ illustration, title, message, children, ...screenProps }) {
  const isCompact = useIsCompactWindow();

  return (
    <Screen contentStyle={[styles.content, isCompact && styles.compactContent]} {...screenProps}>
      <View style={styles.introduction}>
        <Illustration name={illustration} heightRatio={isCompact ? 0.14 : 0.26} />
        <AppText
          variant={isCompact ? 'heading' : 'title'}
          align="center"
          style={isCompact ? styles.compactTitle : styles.title}
        >
          {title}
        </AppText>
        <AppText variant={isCompact ? 'caption' : 'body'} color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  compactContent: { gap: 10, paddingTop: 0, paddingBottom: 4 },
  introduction: { alignItems: 'center', gap: 6 },
  title: { maxWidth: 280 },
  compactTitle: { maxWidth: 220 },
  message: { maxWidth: 340 },
});
