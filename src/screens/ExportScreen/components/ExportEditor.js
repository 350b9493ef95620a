import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useIsPro } from '../../../hooks/useIsPro';
import { createExportJob } from '../createExportJob';
import { useBookOrder } from '../useBookOrder';
import { useExportAction } from '../useExportAction';
import { useExportForm } from '../useExportForm';
import { useExportRenderer } from '../useExportRenderer';
import { useStickerCutout } from '../useStickerCutout';
import { BookPages } from './BookPages';
import { CardLayoutPicker } from './CardLayoutPicker';
import { CardOptions } from './CardOptions';
import { ExportFooter } from './ExportFooter';
import { ExportPreview } from './ExportPreview';
import { FormatPicker } from './FormatPicker';
import { PdfOptions } from './PdfOptions';
import { PngOptions } from './PngOptions';
import { StickerOptions } from './StickerOptions';

/** The formats, the live preview and the options for 1 to 100 `sources`. */
export function ExportEditor({ sources, story, requestedFormat }) {
  const { t } = useTranslation('export');
  const isPro = useIsPro();
  const renderer = useExportRenderer();
  const form = useExportForm({ sources, story, requestedFormat });
  const book = useBookOrder(sources);
  const cutout = useStickerCutout(renderer, sources[0]);
  const job = createExportJob(t, form.values, { sources: book.sources, regionIndexes: cutout.regionIndexes, isPro });
  const action = useExportAction(renderer, job, form);
  const { format, hasCover } = form.values;
  const isBook = format === 'pdfBook';

  return (
    <Screen
      header={<ScreenHeader isModal title={isBook ? t('bookTitle') : t('title')} />}
      footer={<ExportFooter format={format} job={job} action={action} />}
      contentStyle={[styles.content, action.progress !== null && styles.busy]}
    >
      {!isBook && <FormatPicker form={form} />}
      <ExportPreview
        key={job.output}
        format={format}
        renderer={renderer}
        job={job}
        sheetIndex={hasCover ? book.selectedIndex + 1 : Math.max(0, book.selectedIndex)}
        cutout={job.output === 'sticker' ? cutout : null}
        sidebar={format === 'card' && <CardLayoutPicker form={form} renderer={renderer} job={job} />}
      />
      {isBook && <BookPages book={book} hasCover={hasCover} />}
      {format === 'png' && <PngOptions form={form} job={job} />}
      {format === 'sticker' && <StickerOptions form={form} cutout={cutout} />}
      {format === 'card' && <CardOptions form={form} />}
      {(isBook || format === 'pdfPage') && <PdfOptions form={form} book={book} isBook={isBook} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: 12 }, busy: { pointerEvents: 'none' } });
