import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { theme } from '../../../constants/theme';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { requestSync, selectSyncStatus } from '../../../store/syncSlice';
import { SettingsSection } from './SettingsSection';

const STATUS_TILES = {
  synced: { icon: 'cloud-done-outline', tint: 'green' },
  syncing: { icon: 'cloud-upload-outline', tint: 'blue' },
  offline: { icon: 'cloud-offline-outline', tint: 'yellow' },
  failed: { icon: 'alert-circle-outline', tint: 'coral' },
};

function SyncStatusRow() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const syncStatus = useSelector(selectSyncStatus);
  const status = useIsOnline() ? syncStatus : 'offline';
  const title = t([`sync.${status}.title`, 'sync.failed.title']);
  return (
    <ListRow
      {...(STATUS_TILES[status] ?? STATUS_TILES.failed)}
      label={t('sync.syncNow', { status: title })}
      title={title}
      description={t([`sync.${status}.message`, 'sync.failed.message'])}
      accessory={<Icon name="refresh" color="textSecondary" />}
      onPress={() => dispatch(requestSync())}
    />
  );
}

/** The signed-in account and the state of its backup. */
export function AccountCard({ email }) {
  const { t } = useTranslation('settings');
  return (
    <SettingsSection>
      <View style={styles.profile}>
        <View aria-hidden style={styles.avatar}>
          <AppText variant="subtitle" maxFontSizeMultiplier={1}>
            {email[0].toUpperCase()}
          </AppText>
        </View>
        <View style={styles.text}>
          <AppText variant="caption" color="textSecondary">
            {t('account.signedIn')}
          </AppText>
          <AppText variant="bodyBold" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </AppText>
        </View>
      </View>
      <SyncStatusRow />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  profile: { paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 10 },
  avatar: {
    width: 50,
    height: 50,
    marginLeft: -4,
    borderWidth: 2.5,
    borderColor: theme.colors.text,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.pro,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
});
