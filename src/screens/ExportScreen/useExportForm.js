import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { z } from 'zod';

import { createTextSchema, titleSchema } from '../../constants/validation';
import { MAX_CARD_MESSAGE_LENGTH } from '../../engine/export/constants';
import { getRegionPaperSize } from '../../engine/export/print/paper';
import { useServices } from '../../hooks/useServices';
import { selectPaperSize } from '../../store/exportsSlice';
import { SINGLE_PAGE_FORMATS } from './formats';

const schema = z.object({
  message: createTextSchema({ minLength: 0, maxLength: MAX_CARD_MESSAGE_LENGTH }),
  bookTitle: titleSchema,
});

function getInitialFormat({ sources, story, requestedFormat }) {
  if (story || sources.length > 1 || requestedFormat === 'pdfBook') return 'pdfBook';
  if (SINGLE_PAGE_FORMATS.includes(requestedFormat)) return requestedFormat;
  return sources[0].artworkId ? 'png' : 'pdfPage';
}

/** Holds every option of every format, so that switching formats loses nothing. `values` is their current state. */
export function useExportForm({ sources, story, requestedFormat }) {
  const { t } = useTranslation('export');
  const { printer } = useServices();
  const storedPaperSize = useSelector(selectPaperSize);

  const { control, setValue, trigger } = useForm({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: {
      format: getInitialFormat({ sources, story, requestedFormat }),
      isSheet: false,
      isColored: sources.some((source) => source.hasColors && !source.template),
      prefersHighResolution: true,
      stickerSize: 'medium',
      cardLayout: 'party',
      message: t('card.defaultMessages.party'),
      paperSize: storedPaperSize ?? getRegionPaperSize(printer.getRegionCode()),
      hasTitles: !story,
      hasNameLine: false,
      hasCover: false,
      bookTitle: story?.title ?? t('book.defaultTitle'),
    },
  });
  return { control, setValue, validateFields: trigger, values: useWatch({ control }) };
}
