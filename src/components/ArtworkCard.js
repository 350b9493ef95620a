import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatRelativeDate } from '../constants/formatting';
import { theme } from '../constants/theme';
import { ProgressBar } from './ProgressBar';
import { RecordCard } from './RecordCard';
import { StoredImage } from './StoredImage';

/** A `RecordCard` with an artwork's thumbnail, progress and date. */
export function ArtworkCard({ record: artwork, width, ...cardProps }) {
  const { t } = useTranslation('library');
  const { title, progress } = artwork;
  const isFinished = artwork.status === 'finished';
  const label = t(isFinished ? 'finishedLabel' : 'artworkLabel', { title, percentage: Math.round(progress * 100) });
  return (
    <RecordCard
      record={artwork}
      title={title}
      subtitle={formatRelativeDate(artwork.updatedAt)}
      label={label}
      width={width}
      {...cardProps}
    >
      <StoredImage path={artwork.thumbnailUri} style={{ width, height: width }} />
      {isFinished ? (
        <View style={[styles.bar, styles.finishedBar]} />
      ) : (
        <ProgressBar progress={progress} label={title} style={styles.bar} />
      )}
    </RecordCard>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: 0 },
  finishedBar: { backgroundColor: theme.colors.success },
});
