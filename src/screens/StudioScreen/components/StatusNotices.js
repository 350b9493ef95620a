import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../../components/Notice';

/**
 * The messages under the top bar. `onResize` gets their height without the eyedropper's hint, because the page must
 * not move as the user aims at it.
 */
export function StatusNotices({ studio, position, onResize }) {
  const { t } = useTranslation('studio');
  const { status, highlightedRegionIndexes } = studio;
  return (
    <View style={[styles.container, position]}>
      <View onLayout={(event) => onResize(event.nativeEvent.layout.height)} style={styles.column}>
        {status.hasUnsavedChanges && <Notice icon="alert-circle" tint="coral" message={t('errors.unsaved')} />}
        {status.renderError && (
          <Notice
            icon="alert-circle"
            message={t('errors.render')}
            action={{ label: t('common:retry'), onPress: studio.retryRasterization }}
          />
        )}
        {highlightedRegionIndexes && (
          <Notice
            icon="search"
            tint="violet"
            message={t('highlight.count', { count: highlightedRegionIndexes.length })}
            action={{ label: t('highlight.hide'), onPress: () => studio.setIsHighlightEnabled(false) }}
          />
        )}
      </View>
      {studio.isEyedropperActive && (
        <View style={[styles.column, styles.hint]}>
          <Notice icon="eyedrop" tint="blue" message={t('eyedropper.hint')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', alignItems: 'center', pointerEvents: 'box-none' },
  column: { width: '100%', maxWidth: 480, gap: 6 },
  hint: { marginTop: 4, pointerEvents: 'none' },
});
