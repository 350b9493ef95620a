import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { theme } from '../../../constants/theme';
import { useStudioLayout } from '../useStudioLayout';

export const TOP_BAR_HEIGHT = 54;

/** A row of buttons that floats over the canvas: `leading` at the left and `children` at the right. */
export function TopBar({ leading, children }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { top, left, right }]}>
      <View style={styles.group}>{leading}</View>
      <View style={styles.group}>{children}</View>
    </View>
  );
}

/** Leaves the Studio. */
export function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon="chevron-back" variant="floating" label={t('back')} onPress={navigation.goBack} />;
}

/** The top bar while coloring. */
export function EditingTopBar({ studio, onOpenOptions, onExport }) {
  const { t } = useTranslation('studio');
  const { isNarrow } = useStudioLayout();
  const leading = (
    <>
      <BackButton />
      <IconButton icon="ellipsis-horizontal" variant="floating" label={t('options.title')} onPress={onOpenOptions} />
    </>
  );
  return (
    <TopBar leading={leading}>
      <IconButton
        icon="arrow-undo"
        variant="floating"
        label={t('undo')}
        isDisabled={!studio.status.canUndo}
        onPress={studio.undoOperation}
      />
      <IconButton
        icon="arrow-redo"
        variant="floating"
        label={t('redo')}
        isDisabled={!studio.status.canRedo}
        onPress={studio.redoOperation}
      />
      <IconButton icon="share-outline" variant="floating" label={t('export')} onPress={onExport} />
      {isNarrow ? (
        <IconButton icon="checkmark" variant="primary" label={t('common:done')} onPress={studio.finishArtwork} />
      ) : (
        <Button label={t('common:done')} onPress={studio.finishArtwork} style={styles.doneButton} />
      )}
    </TopBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    height: TOP_BAR_HEIGHT,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  group: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  doneButton: { minHeight: theme.minTouchSize, paddingHorizontal: 18, paddingVertical: 0 },
});
