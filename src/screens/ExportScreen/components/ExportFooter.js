import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { ProgressBar } from '../../../components/ProgressBar';
import { theme } from '../../../constants/theme';
import { isPdfOutput, listSheets } from '../../../engine/export/renderExport';
import { useIsPro } from '../../../hooks/useIsPro';
import { useProGate } from '../../../hooks/useProGate';
import { FORMATS } from '../formats';

/** The bar starts visibly and leaves room for the last step, writing the file, which reports no progress. */
const BAR_MARGIN_FRACTION = 0.08;

function describeProgress(t, job, progress) {
  if (!isPdfOutput(job.output)) return t('progress.image');
  const sheetCount = listSheets(job).length;
  if (sheetCount === 1 || progress === 1) return t('progress.pdf');
  return t('progress.sheet', { sheetNumber: Math.round(progress * sheetCount) + 1, sheetCount });
}

function ExportProgress({ job, action: { progress, cancelExport } }) {
  const { t } = useTranslation('export');
  const label = describeProgress(t, job, progress);
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <AppText variant="label" aria-live="polite">
          {label}
        </AppText>
        <ProgressBar label={label} progress={BAR_MARGIN_FRACTION + progress * (1 - 2 * BAR_MARGIN_FRACTION)} />
      </View>
      <Chip label={t('common:cancel')} onPress={cancelExport} />
    </View>
  );
}

/** The export's buttons, or its progress. For a Pro format, a free user gets a button that opens the Paywall. */
export function ExportFooter({ format, job, action }) {
  const { t } = useTranslation('export');
  const isPro = useIsPro();
  const requirePro = useProGate();
  const { proFeature } = FORMATS[format];
  const label = t(`actions.${job.output}`);

  if (action.progress !== null) return <ExportProgress job={job} action={action} />;
  if (proFeature && !isPro) {
    return (
      <>
        {format === 'pdfBook' && (
          <AppText variant="caption" color="textSecondary" align="center">
            {t('book.proHint')}
          </AppText>
        )}
        <Button icon="lock-closed" label={t('actions.unlock')} onPress={() => requirePro(proFeature)} />
      </>
    );
  }
  if (!isPdfOutput(job.output)) return <Button icon="share-outline" label={label} onPress={action.shareExport} />;
  return (
    <View style={styles.row}>
      <IconButton
        variant="control"
        icon="share-outline"
        label={t('actions.sharePdf')}
        onPress={action.shareExport}
        style={styles.shareButton}
      />
      <Button icon="print" label={label} onPress={action.printExport} style={styles.printButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: theme.buttonHeight, flexDirection: 'row', alignItems: 'center', gap: 12 },
  progress: { flex: 1, gap: 6 },
  shareButton: { width: theme.buttonHeight, height: theme.buttonHeight },
  printButton: { flex: 1 },
});
