import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { theme } from '../constants/theme';

const FOOTER_PADDING = 12;
const CONTENT_BOTTOM_PADDING = 16;

/** The background of a screen, inset from the status bar and the sides. Tabs and screens with a list use it directly. */
export function ScreenFrame({ children, style }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }, style]}>{children}</View>
  );
}

/** A bar of buttons that stays above the home indicator and the keyboard. `isRaised` marks content scrolling under it. */
export function ScreenFooter({ isRaised = false, children, onLayout }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={[styles.footer, isRaised && styles.raisedFooter]}>
      <View onLayout={onLayout} style={[styles.column, styles.buttons, { paddingBottom: bottom + FOOTER_PADDING }]}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

/** A stack screen: a `header`, scrolling content of limited width, and a `footer`. `background` is drawn behind all. */
export function Screen({ header, footer, background, contentStyle, children }) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const hasOverflow = contentHeight - CONTENT_BOTTOM_PADDING > viewportHeight;
  return (
    <ScreenFrame>
      {background}
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + theme.gutter}
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        contentContainerStyle={styles.scrollContent}
      >
        <View style={[styles.column, styles.content, !footer && { marginBottom: bottom }, contentStyle]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <ScreenFooter isRaised={hasOverflow} onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: theme.colors.background },
  column: { width: '100%', maxWidth: theme.maxContentWidth, alignSelf: 'center', paddingHorizontal: theme.gutter },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, paddingTop: 8, paddingBottom: CONTENT_BOTTOM_PADDING, gap: 16 },
  footer: { backgroundColor: theme.colors.background },
  raisedFooter: { boxShadow: `0 -1px 0 ${theme.colors.border}, 0 -4px 10px rgba(34, 31, 51, 0.07)` },
  buttons: { paddingTop: 8, gap: 8 },
});
