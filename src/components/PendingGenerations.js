import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useDialog } from '../hooks/useDialog';
import { useGenerationUpdates } from '../hooks/useGenerationUpdates';
import { discardGeneration } from '../store/generationThunks';
import { Card } from './Card';
import { ConfirmDialog } from './dialogs/ConfirmDialog';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

const STATUS_ICONS = {
  unsent: { icon: 'cloud-upload-outline', tint: 'blue' },
  queued: { icon: 'pencil', tint: 'yellow' },
  running: { icon: 'pencil', tint: 'yellow' },
  succeeded: { icon: 'sparkles', tint: 'green' },
  failed: { icon: 'alert-circle-outline', tint: 'coral' },
};

function GenerationRow({ generation }) {
  const { t } = useTranslation('generation');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openDialog = useDialog();
  const { id, title, status } = generation;
  useGenerationUpdates(generation);

  async function confirmGenerationDiscard() {
    const isConfirmed = await openDialog(ConfirmDialog, {
      title: t('pending.discardTitle', { title }),
      message: t('pending.discardMessage'),
      confirmLabel: t('pending.discard'),
      isDestructive: true,
    });
    if (isConfirmed) dispatch(discardGeneration(id));
  }

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          {...STATUS_ICONS[status]}
          title={title}
          description={t(`pending.${status}`)}
          onPress={() => navigation.navigate('Generation', { generationId: id })}
        />
      </View>
      <IconButton
        icon="close"
        variant="plain"
        label={t('pending.discardLabel', { title })}
        onPress={confirmGenerationDiscard}
      />
    </View>
  );
}

/** A card of generations that are running or wait for a pick. Renders nothing for an empty list. */
export function PendingGenerations({ generations }) {
  if (generations.length === 0) return null;
  return (
    <Card style={styles.card}>
      {generations.map((generation) => (
        <GenerationRow key={generation.id} generation={generation} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 4, paddingLeft: 12, paddingRight: 4 },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
});
