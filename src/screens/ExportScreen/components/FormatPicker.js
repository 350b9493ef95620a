import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { ProBadge } from '../../../components/ProBadge';
import { theme } from '../../../constants/theme';
import { useIsPro } from '../../../hooks/useIsPro';
import { useProGate } from '../../../hooks/useProGate';
import { FORMATS, SINGLE_PAGE_FORMATS } from '../formats';

/** The formats of a single page. A Pro format opens the Paywall for a free user. */
export function FormatPicker({ form }) {
  const { t } = useTranslation('export');
  const isPro = useIsPro();
  const requirePro = useProGate();

  async function selectFormat(format) {
    const { proFeature } = FORMATS[format];
    if (proFeature && !(await requirePro(proFeature))) return;
    form.setValue('format', format);
    form.setValue('isSheet', false);
  }

  return (
    <View role="radiogroup" style={styles.row}>
      {SINGLE_PAGE_FORMATS.map((format) => {
        const { icon, tint, proFeature } = FORMATS[format];
        const name = t(`formats.${format}`);
        const isLocked = Boolean(proFeature) && !isPro;
        const isSelected = format === form.values.format;
        const color = isSelected ? 'textInverse' : 'text';
        return (
          <PressableScale
            key={format}
            role="radio"
            label={isLocked ? t('common:proFeature', { name }) : name}
            aria-checked={isSelected}
            onPress={() => selectFormat(format)}
            style={[styles.tile, { backgroundColor: isSelected ? theme.colors.text : theme.tints[tint] }]}
          >
            <Icon name={icon} size={22} color={color} />
            <AppText variant="captionBold" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {name}
            </AppText>
            {isLocked && <ProBadge isCompact style={styles.badge} />}
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  tile: { flex: 1, paddingVertical: 8, borderRadius: theme.radii.card, alignItems: 'center', gap: 1 },
  badge: { position: 'absolute', top: -7, right: -4 },
});
