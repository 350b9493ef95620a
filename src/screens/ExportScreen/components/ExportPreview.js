import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { Skeleton } from '../../../components/Skeleton';
import { theme } from '../../../constants/theme';
import { fitBounds } from '../../../engine/export/drawing';
import { isPdfOutput } from '../../../engine/export/renderExport';
import { CUTOUT_BACKDROP_COLOR } from '../../../engine/export/sticker/stickerDrawing';
import { describeExportError } from '../describeExportError';
import { FORMATS } from '../formats';
import { useDebouncedValue } from '../useDebouncedValue';
import { usePreview } from '../useExportRenderer';
import { CutoutTouchArea } from './CutoutTouchArea';

const STAGE_PADDING = 16;
const MIN_SIDEBAR_WIDTH = 68;
const SIDEBAR_WIDTH_RATIO = 0.22;
const MIN_STAGE_HEIGHT_RATIO = 0.43;
/** The height that the bars, the formats and the first options take on a tall window. */
const RESERVED_HEIGHT = 560;
const PREVIEW_LONG_EDGE = 800;
const MAX_PREVIEW_LONG_EDGE_PX = 1100;
const FADE_DURATION_MS = 120;
const TYPING_DELAY_MS = 200;

function useStageSize() {
  const { width, height, scale } = useWindowDimensions();
  const stageWidth = Math.min(width, theme.maxContentWidth) - 2 * theme.gutter;
  const stageHeight = Math.min(
    theme.maxContentWidth,
    Math.max(height * MIN_STAGE_HEIGHT_RATIO, height - RESERVED_HEIGHT),
  );
  const longEdge = Math.min(MAX_PREVIEW_LONG_EDGE_PX, Math.round(PREVIEW_LONG_EDGE * scale));
  return { stageWidth, stageHeight, longEdge };
}

/**
 * A large picture of what `job` exports, with an optional `sidebar`. With `cutout` it is the sticker's editor, on a
 * dark background.
 */
export function ExportPreview({ format, renderer, job, sheetIndex, cutout, sidebar }) {
  const { t } = useTranslation('export');
  const { stageWidth, stageHeight, longEdge } = useStageSize();
  const typedText = `${job.title}\n${job.message}`;
  const isPaused = useDebouncedValue(typedText, TYPING_DELAY_MS) !== typedText;
  const { data: preview, error, isFetching, refetch } = usePreview(renderer, job, { longEdge, sheetIndex, isPaused });

  if (error) {
    return (
      <EmptyState
        {...describeExportError(t, error)}
        illustrationHeightRatio={0.16}
        action={{ label: t('common:retry'), variant: 'secondary', onPress: refetch }}
        style={[styles.stage, styles.error, { minHeight: stageHeight }]}
      />
    );
  }

  const inset = cutout && preview ? 0 : 2 * STAGE_PADDING;
  const sidebarWidth = sidebar ? Math.max(MIN_SIDEBAR_WIDTH, stageWidth * SIDEBAR_WIDTH_RATIO) : 0;
  const area = [0, 0, stageWidth - sidebarWidth - inset, stageHeight - inset];
  const [, , width, height] = fitBounds(preview ?? { width: 1, height: 1 }, area);
  const backgroundColor = cutout ? CUTOUT_BACKDROP_COLOR : theme.tints[FORMATS[format].tint];
  const frameStyle = { width, height, borderRadius: isPdfOutput(job.output) ? 3 : 10 };
  const image = preview && (
    <View accessible role="img" aria-label={t(`previews.${job.output}`)} aria-busy={isFetching || isPaused}>
      <Image source={{ uri: preview.uri }} alt="" cachePolicy="none" transition={FADE_DURATION_MS} style={frameStyle} />
    </View>
  );

  return (
    <View style={[styles.stage, styles.row, { height: stageHeight, backgroundColor }]}>
      <View style={styles.picture}>
        {!image && (
          <View accessible role="progressbar" aria-label={t('common:loading')}>
            <Skeleton style={[frameStyle, cutout ? styles.darkSkeleton : styles.skeleton]} />
          </View>
        )}
        {image && !cutout && (
          <View style={[frameStyle, styles.paper, format === 'png' && styles.pictureFrame]}>{image}</View>
        )}
        {image && cutout && (
          <CutoutTouchArea width={width} height={height} cutout={cutout}>
            {image}
          </CutoutTouchArea>
        )}
      </View>
      {sidebar && <View style={[styles.sidebar, { width: sidebarWidth }]}>{sidebar}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { borderRadius: theme.radii.sheet, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  sidebar: { paddingVertical: STAGE_PADDING, paddingRight: STAGE_PADDING },
  error: { flexGrow: 0, padding: 16, paddingBottom: 20, backgroundColor: theme.colors.card },
  paper: { backgroundColor: theme.colors.card, boxShadow: '0 3px 10px rgba(34, 31, 51, 0.18)' },
  pictureFrame: { boxShadow: `0 0 0 4px ${theme.colors.card}, 0 4px 12px 2px rgba(34, 31, 51, 0.2)` },
  skeleton: { backgroundColor: 'rgba(255, 255, 255, 0.7)' },
  darkSkeleton: { backgroundColor: 'rgba(255, 255, 255, 0.14)' },
});
