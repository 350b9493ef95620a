import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { getDownloadErrorCode } from '../../../api/ApiError';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { PressableScale } from '../../../components/PressableScale';
import { TemplateImage } from '../../../components/TemplateImage';
import { DIFFICULTIES } from '../../../constants/pages';
import { theme } from '../../../constants/theme';
import { useAvailableTemplates } from '../../../hooks/useAvailableTemplates';
import { useDialog } from '../../../hooks/useDialog';
import { useErrorDialog } from '../../../hooks/useErrorDialog';
import { useExclusiveCallback } from '../../../hooks/useExclusiveCallback';
import { useIsPro } from '../../../hooks/useIsPro';
import { createTemplateArtwork } from '../../../store/templateThunks';

/** Shows, easiest first, only the templates that will open, so that a child never meets the Paywall. */
function PicturePicker({ onResolve }) {
  const { t } = useTranslation('studio');
  const isPro = useIsPro();
  const templates = useAvailableTemplates()
    .templates.filter((template) => isPro || !template.isPro)
    .sort((first, second) => DIFFICULTIES.indexOf(first.difficulty) - DIFFICULTIES.indexOf(second.difficulty));

  return (
    <>
      <View style={styles.header}>
        <AppText variant="heading" style={styles.title}>
          {t('childMode.nextPage')}
        </AppText>
        <IconButton icon="close" variant="control" label={t('common:close')} onPress={() => onResolve(null)} />
      </View>
      <View style={styles.grid}>
        {templates.map((template) => (
          <PressableScale
            key={template.id}
            label={template.title}
            onPress={() => onResolve(template)}
            style={styles.cell}
          >
            <TemplateImage template={template} style={styles.image} />
          </PressableScale>
        ))}
      </View>
    </>
  );
}

/** Returns a function that lets a child pick a template, which then replaces the artwork in the Studio. */
export function usePicturePicker() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openDialog = useDialog();
  const showError = useErrorDialog();

  return useExclusiveCallback(async () => {
    const template = await openDialog(PicturePicker);
    if (!template) return;
    try {
      const artwork = await dispatch(createTemplateArtwork(template));
      navigation.setParams({ artworkId: artwork.id });
    } catch (error) {
      showError(getDownloadErrorCode(error));
    }
  });
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
  grid: { margin: -5, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '33.3%', padding: 5 },
  image: { aspectRatio: 1, borderWidth: 1, borderColor: theme.colors.border, borderRadius: theme.radii.card },
});
