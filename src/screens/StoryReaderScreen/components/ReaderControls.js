import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ProgressBar } from '../../../components/ProgressBar';
import { theme } from '../../../constants/theme';

/** The buttons under the book. `position` is 0 on the cover and `pageCount + 1` on the end page. */
export function ReaderControls({ position, pageCount, onChangePosition }) {
  const { t } = useTranslation('stories');
  if (position === 0) return <Button label={t('reader.open')} icon="book" onPress={() => onChangePosition(1)} />;

  const positionLabel = t('reader.position', { pageNumber: position, pageCount });
  return (
    <View style={styles.controls}>
      <IconButton
        icon="arrow-back"
        variant="control"
        label={t('reader.previous')}
        onPress={() => onChangePosition(position - 1)}
        style={styles.arrow}
      />
      {position > pageCount ? (
        <Button
          label={t('reader.readAgain')}
          icon="refresh"
          onPress={() => onChangePosition(0)}
          style={styles.center}
        />
      ) : (
        <>
          <View style={[styles.center, styles.progress]}>
            <AppText variant="label" align="center" aria-live="polite">
              {positionLabel}
            </AppText>
            <ProgressBar progress={position / pageCount} label={positionLabel} />
          </View>
          <IconButton
            icon="arrow-forward"
            variant="primary"
            label={t('reader.next')}
            onPress={() => onChangePosition(position + 1)}
            style={styles.arrow}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  arrow: { width: theme.buttonHeight, height: theme.buttonHeight },
  center: { flex: 1 },
  progress: { paddingHorizontal: 12, gap: 4 },
});
