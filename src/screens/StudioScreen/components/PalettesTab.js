import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { ChipRow } from '../../../components/Chip';
import { ConfirmDialog } from '../../../components/dialogs/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { PressableScale } from '../../../components/PressableScale';
import { PALETTES } from '../../../constants/palettes';
import { theme } from '../../../constants/theme';
import { useDialog } from '../../../hooks/useDialog';
import {
  deletePalette,
  selectPalette,
  selectRecentColors,
  selectSavedPalettes,
  setColor,
  setPaletteId,
} from '../../../store/studioSlice';
import { getPaletteName } from '../colorNames';
import { PaletteBar } from './PaletteBar';
import { Swatch } from './Swatch';

function PaletteOption({ palette, onDone }) {
  const { t } = useTranslation('studio');
  const dispatch = useDispatch();
  const isSelected = useSelector(selectPalette).id === palette.id;
  const name = getPaletteName(t, palette);

  function choosePalette() {
    dispatch(setPaletteId(palette.id));
    if (!isSelected) dispatch(setColor(palette.colors[0]));
    onDone();
  }

  return (
    <PressableScale
      role="radio"
      label={name}
      aria-checked={isSelected}
      onPress={choosePalette}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <PaletteBar colors={palette.colors} style={styles.bar} />
      <AppText variant="captionBold">{name}</AppText>
    </PressableScale>
  );
}

/** Lists the recent colors, the user's saved palettes and the built-in ones. */
export function PalettesTab({ onDone }) {
  const { t } = useTranslation('studio');
  const dispatch = useDispatch();
  const openDialog = useDialog();
  const recentColors = useSelector(selectRecentColors);
  const savedPalettes = useSelector(selectSavedPalettes);

  async function confirmDeletion({ id, name }) {
    const isConfirmed = await openDialog(ConfirmDialog, {
      title: t('colors.deleteTitle', { name }),
      message: t('colors.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) dispatch(deletePalette(id));
  }

  return (
    <>
      {recentColors.length > 0 && (
        <View>
          <AppText variant="caption" color="textSecondary">
            {t('colors.recent')}
          </AppText>
          <ChipRow>
            <View style={styles.row}>
              {recentColors.map((color) => (
                <Swatch key={color} color={color} size={theme.minTouchSize} />
              ))}
            </View>
          </ChipRow>
        </View>
      )}
      {savedPalettes.map((palette) => (
        <View key={palette.id} style={styles.row}>
          <PaletteOption palette={palette} onDone={onDone} />
          <IconButton
            icon="trash-outline"
            variant="plain"
            label={t('colors.deletePalette', { name: palette.name })}
            onPress={() => confirmDeletion(palette)}
          />
        </View>
      ))}
      <View style={styles.grid}>
        {PALETTES.map((palette) => (
          <PaletteOption key={palette.id} palette={palette} onDone={onDone} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: 6,
    paddingBottom: 3,
    borderWidth: 2,
    borderColor: theme.colors.background,
    borderRadius: theme.radii.tile,
    backgroundColor: theme.colors.background,
    gap: 3,
  },
  selectedOption: { borderColor: theme.colors.text },
  bar: { height: 28, borderRadius: 8 },
});
