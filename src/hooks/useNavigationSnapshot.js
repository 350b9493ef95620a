import { NavigationContainerRefContext } from '@react-navigation/native';
import dayjs from 'dayjs';
import { use, useMemo } from 'react';

import { useServices } from './useServices';

// The system can end the app while the user is away on its behalf: iOS does when a permission changes in Settings, and
// Android may behind the camera. The snapshot is a file because that write is synchronous, unlike the store's.
const SNAPSHOT_PATH = 'navigation-snapshot.json';
const SNAPSHOT_LIFETIME_MINUTES = 30;

function saveSnapshot(files, rootNavigation) {
  // The caller that awaits the Permission screen does not survive a restart.
  const routes = rootNavigation.getRootState().routes.filter((route) => route.name !== 'Permission');
  try {
    files.writeFile(SNAPSHOT_PATH, JSON.stringify({ routes, savedAt: dayjs().toISOString() }));
  } catch {
    // A full disk must not keep the user from the camera or Settings. A restart then opens Home.
  }
}

async function restoreSnapshot(files, rootNavigation) {
  if (!files.hasPath(SNAPSHOT_PATH)) return;
  const snapshot = await files
    .readText(SNAPSHOT_PATH)
    .then(JSON.parse)
    .catch(() => null);
  files.deletePath(SNAPSHOT_PATH);

  if (snapshot && dayjs().diff(snapshot.savedAt, 'minute') < SNAPSHOT_LIFETIME_MINUTES) {
    rootNavigation.resetRoot({ index: snapshot.routes.length - 1, routes: snapshot.routes });
  }
}

/** Returns functions that save the open screens before the user leaves the app, and delete or restore that snapshot. */
export function useNavigationSnapshot() {
  const { files } = useServices();
  const rootNavigation = use(NavigationContainerRefContext);

  return useMemo(
    () => ({
      saveSnapshot: () => saveSnapshot(files, rootNavigation),
      deleteSnapshot: () => files.deletePath(SNAPSHOT_PATH),
      restoreSnapshot: () => restoreSnapshot(files, rootNavigation),
    }),
    [files, rootNavigation],
  );
}
