import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/SwitchRow';
import { TextField } from '../../../components/TextField';
import { MAX_TITLE_LENGTH } from '../../../constants/limits';
import { COVER_INDEX } from '../useBookOrder';
import { ColorsRow, FormSwitchRow, PaperRow } from './OptionRows';

function CoverOptions({ form, book }) {
  const { t } = useTranslation('export');
  const { hasCover } = form.values;

  function toggleCover(value) {
    form.setValue('hasCover', value);
    book.selectIndex(value ? COVER_INDEX : Math.max(0, book.selectedIndex));
  }

  return (
    <>
      <SwitchRow
        title={t('book.cover')}
        description={t('book.coverDescription')}
        value={hasCover}
        onChange={toggleCover}
      />
      {hasCover && (
        <View style={styles.titleField}>
          <TextField
            control={form.control}
            name="bookTitle"
            label={t('book.titleField')}
            maxLength={MAX_TITLE_LENGTH}
            returnKeyType="done"
          />
        </View>
      )}
    </>
  );
}

/** The options of a PDF page or book. */
export function PdfOptions({ form, book, isBook }) {
  const { t } = useTranslation('export');
  return (
    <Card>
      <ColorsRow form={form} sources={book.sources} />
      <PaperRow form={form} />
      {isBook && <CoverOptions form={form} book={book} />}
      <FormSwitchRow form={form} name="hasNameLine" title={t('page.nameLine')} />
      <FormSwitchRow form={form} name="hasTitles" title={isBook ? t('page.titles') : t('page.title')} />
    </Card>
  );
}

const styles = StyleSheet.create({ titleField: { paddingBottom: 8 } });
