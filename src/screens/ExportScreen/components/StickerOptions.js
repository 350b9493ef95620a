import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { STICKER_GRIDS } from '../../../engine/export/print/stickerSheet';
import { ChoiceRow, OptionHint, PaperRow, SheetSwitch } from './OptionRows';

const SIZE_OPTIONS = Object.entries(STICKER_GRIDS).map(([value, { columnCount, rowCount }]) => ({
  value,
  label: String(columnCount * rowCount),
}));

function CutoutControls({ cutout }) {
  const { t } = useTranslation('export');
  return (
    <>
      <OptionHint>{t('sticker.hint')}</OptionHint>
      <View style={styles.controls}>
        <Chip label={t('sticker.subject')} isDisabled={!cutout.regionIndexes} onPress={cutout.selectSubject} />
        <Chip label={t('sticker.wholePicture')} onPress={cutout.selectAllRegions} />
        <IconButton
          icon="arrow-undo"
          label={t('sticker.undo')}
          isDisabled={!cutout.canUndo}
          onPress={cutout.undoSelection}
        />
      </View>
    </>
  );
}

/** The cut-out of one sticker, or the number of copies on a sheet. */
export function StickerOptions({ form, cutout }) {
  const { t } = useTranslation('export');
  return (
    <>
      <SheetSwitch form={form} />
      {form.values.isSheet ? (
        <Card>
          <ChoiceRow
            label={t('sticker.count')}
            options={SIZE_OPTIONS}
            value={form.values.stickerSize}
            onChange={(stickerSize) => form.setValue('stickerSize', stickerSize)}
          />
          <PaperRow form={form} />
        </Card>
      ) : (
        <CutoutControls cutout={cutout} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
