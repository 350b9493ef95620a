import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Skeleton } from '../../../components/Skeleton';
import { StoredImage } from '../../../components/StoredImage';
import { theme } from '../../../constants/theme';
import { selectChildMode } from '../../../store/studioSlice';
import { PAGE_MARGIN } from '../useStudioLayout';
import { ChildModeTopBar } from './ChildModeControls';
import { DockPanel } from './DockPanel';
import { BackButton, TOP_BAR_HEIGHT, TopBar } from './TopBar';

/** The height of the dock's rows in fill mode. */
const DOCK_CONTENT_HEIGHT = 138;

/** The thumbnail in the page's place while an artwork opens. `rebuildProgress` is null unless a cache is rebuilt. */
export function StudioLoading({ artwork, rebuildProgress }) {
  const { t } = useTranslation('studio');
  const { top, left } = useSafeAreaInsets();
  const childMode = useSelector(selectChildMode);
  const [dockInsets, setDockInsets] = useState(null);

  return (
    <>
      {dockInsets && (
        <StoredImage
          path={artwork.thumbnailUri}
          contentFit="contain"
          style={[styles.thumbnail, dockInsets, { left, top: top + TOP_BAR_HEIGHT }]}
        />
      )}
      {childMode ? <ChildModeTopBar /> : <TopBar leading={<BackButton />} />}
      <DockPanel onResize={setDockInsets}>
        {rebuildProgress === null ? (
          <View accessible role="progressbar" aria-label={t('loading.opening')} style={styles.skeletons}>
            <Skeleton style={styles.modeSkeleton} />
            <Skeleton style={styles.titleSkeleton} />
            <Skeleton style={styles.swatchSkeleton} />
          </View>
        ) : (
          <View style={styles.progress}>
            <AppText variant="heading" align="center">
              {t('loading.rebuilding')}
            </AppText>
            <ProgressBar progress={rebuildProgress} label={t('loading.rebuilding')} />
          </View>
        )}
      </DockPanel>
    </>
  );
}

/** The Studio when its artwork cannot be shown. It takes the props of `EmptyState`. */
export function StudioError(emptyStateProps) {
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState illustration="error" {...emptyStateProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnail: { position: 'absolute', margin: PAGE_MARGIN, opacity: 0.6 },
  skeletons: { height: DOCK_CONTENT_HEIGHT, justifyContent: 'space-between' },
  modeSkeleton: { width: 170, height: theme.minTouchSize, borderRadius: theme.radii.pill },
  titleSkeleton: { width: 100, height: 18 },
  swatchSkeleton: { height: theme.minTouchSize, borderRadius: theme.radii.pill },
  progress: { minHeight: DOCK_CONTENT_HEIGHT, paddingHorizontal: theme.gutter, justifyContent: 'center', gap: 16 },
});
