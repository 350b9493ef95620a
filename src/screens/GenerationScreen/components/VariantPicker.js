import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { PhotoComparison } from '../../../components/PhotoComparison';
import { PressableScale } from '../../../components/PressableScale';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Skeleton } from '../../../components/Skeleton';
import { PAGE_ASPECT_RATIOS } from '../../../constants/pages';
import { useDialog } from '../../../hooks/useDialog';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';
import { useGenerationNavigation } from '../useGenerationNavigation';
import { useVariants } from '../useVariants';
import { GenerationError } from './GenerationError';
import { GenerationHeading } from './GenerationHeading';
import { ReportChip } from './ReportChip';
import { VariantDialog } from './VariantDialog';
import { VariantGrid } from './VariantGrid';

function getSaveAction(destination) {
  if (destination?.storyId) return { labelKey: 'variants.addToStory', icon: 'book' };
  if (destination?.characterId) return { labelKey: 'variants.useForCharacter', icon: 'happy' };
  return { labelKey: 'variants.startColoring', icon: 'color-palette' };
}

function SelectedVariantComparison({ photoPath, variant, aspectRatio }) {
  const maxHeight = useWindowDimensions().height * (useIsCompactWindow() ? 0.32 : 0.4);
  const style = [styles.comparison, { aspectRatio, maxWidth: maxHeight * aspectRatio }];
  if (!variant) return <Skeleton style={style} />;
  return <PhotoComparison photoPath={photoPath} previewPath={variant.previewPath} style={style} />;
}

/** The variants of a finished generation, with what the user can do with them. */
export function VariantPicker({ generation }) {
  const { t } = useTranslation('generation');
  const navigation = useNavigation();
  const openDialog = useDialog();
  const { canEditRequest, editRequest, closeGeneration, openResult } = useGenerationNavigation(generation);
  const state = useVariants(generation, openResult);
  const { variants, selectedIndex, selectedVariant, setSelectedIndex, isSaving } = state;
  const { request, title } = generation;
  const aspectRatio = PAGE_ASPECT_RATIOS[request.pageLayout] ?? 1;
  const isCompact = useIsCompactWindow();
  const isFromPhoto = request.kind === 'photo';
  const { width, height } = useWindowDimensions();
  // Two rows of variants are taller than a landscape window.
  const hasFullWidthRow = width > height && !isFromPhoto;
  const saveAction = getSaveAction(generation.destination);

  if (state.errorCode) {
    return <GenerationError generation={generation} errorCode={state.errorCode} onRetry={state.reloadVariants} />;
  }

  async function inspectVariant(initialIndex) {
    setSelectedIndex((await openDialog(VariantDialog, { variants, initialIndex, aspectRatio })) ?? selectedIndex);
  }

  const printVariant = () =>
    navigation.navigate('Export', {
      variant: { title, pagePath: selectedVariant.pagePath, isColored: request.isColored },
    });

  const headerActions = (
    <View style={styles.actions}>
      {canEditRequest && (
        <Chip label={t('actions.editIdea', { context: request.kind })} icon="pencil" onPress={editRequest} />
      )}
      <IconButton
        icon="print-outline"
        label={t('variants.print')}
        isDisabled={!selectedVariant}
        onPress={printVariant}
      />
    </View>
  );
  const footer = (
    <>
      <View style={[styles.actions, styles.footerActions]}>
        {variants.length > 1 && (
          <Chip
            label={t('variants.keepAll', { context: String(variants.length) })}
            icon="albums-outline"
            isDisabled={isSaving || !variants.every(Boolean)}
            onPress={state.saveAllVariants}
          />
        )}
        <ReportChip requestId={request.id} />
      </View>
      <Button
        label={t(saveAction.labelKey)}
        icon={saveAction.icon}
        isBusy={isSaving}
        isDisabled={!selectedVariant}
        onPress={state.saveSelectedVariant}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader isModal onBack={closeGeneration} accessory={headerActions} />}
      footer={footer}
      contentStyle={[styles.content, isCompact && styles.compactContent, hasFullWidthRow && styles.fullWidthContent]}
    >
      <GenerationHeading title={t('variants.title')} prompt={request.prompt} />
      {isFromPhoto && (
        <SelectedVariantComparison
          photoPath={generation.inputImagePath}
          variant={selectedVariant}
          aspectRatio={aspectRatio}
        />
      )}
      <VariantGrid
        variants={variants}
        aspectRatio={aspectRatio}
        columnCount={isFromPhoto || hasFullWidthRow ? 4 : 2}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
        onInspect={inspectVariant}
      />
      <PressableScale
        label={t('variants.lookCloser')}
        hitSlop={13}
        isDisabled={!selectedVariant}
        onPress={() => inspectVariant(selectedIndex)}
      >
        <AppText variant="caption" color="textSecondary" align="center">
          {t('variants.hint')}
        </AppText>
      </PressableScale>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, justifyContent: 'center', gap: 20 },
  compactContent: { gap: 12, paddingBottom: 4 },
  fullWidthContent: { maxWidth: '100%' },
  comparison: { width: '100%', alignSelf: 'center' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  footerActions: { flexWrap: 'wrap', justifyContent: 'center', paddingBottom: 4 },
});
