import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SwitchRow } from '../../../components/SwitchRow';
import { setPaperSize } from '../../../store/exportsSlice';

/** A label beside a `SegmentedControl`, or above it when the text is large. */
export function ChoiceRow({ label, ...controlProps }) {
  return (
    <View style={styles.row}>
      <AppText variant="bodyBold" style={styles.label}>
        {label}
      </AppText>
      <SegmentedControl {...controlProps} style={styles.control} />
    </View>
  );
}

/** A `SwitchRow` for the form's boolean `name`. */
export function FormSwitchRow({ form, name, ...rowProps }) {
  return <SwitchRow value={form.values[name]} onChange={(value) => form.setValue(name, value)} {...rowProps} />;
}

/** Chooses between the colors and a blank page. It is absent when no source has colors. */
export function ColorsRow({ form, sources }) {
  const { t } = useTranslation('export');
  if (!sources.some((source) => source.hasColors)) return null;
  return (
    <ChoiceRow
      label={t('colors.label')}
      options={[
        { value: true, label: t('colors.colored') },
        { value: false, label: t('colors.blank') },
      ]}
      value={form.values.isColored}
      onChange={(isColored) => form.setValue('isColored', isColored)}
    />
  );
}

/** Chooses the paper size, which is remembered for later exports. */
export function PaperRow({ form }) {
  const { t } = useTranslation('export');
  const dispatch = useDispatch();

  function selectPaperSize(paperSize) {
    form.setValue('paperSize', paperSize);
    dispatch(setPaperSize(paperSize));
  }

  return (
    <ChoiceRow
      label={t('paper.label')}
      options={['letter', 'a4'].map((value) => ({ value, label: t(`paper.${value}`) }))}
      value={form.values.paperSize}
      onChange={selectPaperSize}
    />
  );
}

/** Chooses between the image of a sticker or card and its printable sheet. */
export function SheetSwitch({ form }) {
  const { t } = useTranslation('export');
  const { format, isSheet } = form.values;
  return (
    <SegmentedControl
      options={[
        { value: false, label: t(`${format}.single`) },
        { value: true, label: t(`${format}.sheet`) },
      ]}
      value={isSheet}
      onChange={(value) => form.setValue('isSheet', value)}
    />
  );
}

/** A centered line of help text. */
export function OptionHint({ children }) {
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 4, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  label: { flexGrow: 1 },
  control: { minWidth: '70%' },
});
