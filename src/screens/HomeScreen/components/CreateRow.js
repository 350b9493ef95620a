import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { ProBadge } from '../../../components/ProBadge';
import { SectionHeader } from '../../../components/SectionHeader';
import { theme } from '../../../constants/theme';
import { useIsPro } from '../../../hooks/useIsPro';
import { useProGate } from '../../../hooks/useProGate';

const SOURCES = [
  { key: 'text', icon: 'text', tint: 'coral', route: 'Prompt' },
  { key: 'voice', icon: 'mic', tint: 'yellow', route: 'Prompt', params: { startsRecording: true } },
  { key: 'doodle', icon: 'pencil', tint: 'green', route: 'Doodle' },
  { key: 'photo', icon: 'camera', tint: 'blue', route: 'PhotoSource', proFeature: 'photo' },
  { key: 'character', icon: 'happy', tint: 'violet', route: 'CharacterBuilder' },
];

function SourceButton({ source: { key, icon, tint, route, params, proFeature } }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const requirePro = useProGate();
  const isLocked = !useIsPro() && Boolean(proFeature);
  const { width } = useWindowDimensions();
  const tileHeight = Math.min(88, width * 0.152);
  const name = t(`create.${key}`);

  async function openSource() {
    if (!proFeature || (await requirePro(proFeature))) navigation.navigate(route, params);
  }

  return (
    <PressableScale
      label={isLocked ? t('common:proFeature', { name }) : name}
      onPress={openSource}
      style={styles.button}
    >
      <View style={[styles.tile, { height: tileHeight, backgroundColor: theme.tints[tint] }]}>
        <Icon name={icon} size={Math.round(tileHeight * 0.44)} />
      </View>
      <AppText variant="captionBold" align="center" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
        {name}
      </AppText>
      {isLocked && <ProBadge isCompact style={styles.badge} />}
    </PressableScale>
  );
}

/** The five ways to start a page. */
export function CreateRow() {
  const { t } = useTranslation('home');
  return (
    <View style={styles.section}>
      <SectionHeader title={t('create.title')} />
      <View style={styles.row}>
        {SOURCES.map((source) => (
          <SourceButton key={source.key} source={source} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  row: { flexDirection: 'row', gap: 10 },
  button: { flex: 1, gap: 4 },
  tile: { borderRadius: theme.radii.card, alignItems: 'center', justifyContent: 'center' },
  // The longest label is wider than its tile on a small phone.
  label: { alignSelf: 'center', width: '136%', maxWidth: '136%' },
  badge: { position: 'absolute', top: -6, right: -5 },
});
