import * as Audio from 'expo-audio';
import * as ImagePicker from 'expo-image-picker';
import * as Tracking from 'expo-tracking-transparency';
import { Platform } from 'react-native';

import { createPermissions } from './permissions';

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-picker');
jest.mock('expo-tracking-transparency');

const permissions = createPermissions();

describe.each([
  ['camera', ImagePicker.getCameraPermissionsAsync, ImagePicker.requestCameraPermissionsAsync],
  ['photos', ImagePicker.getMediaLibraryPermissionsAsync, ImagePicker.requestMediaLibraryPermissionsAsync],
  ['microphone', Audio.getRecordingPermissionsAsync, Audio.requestRecordingPermissionsAsync],
  ['tracking', Tracking.getTrackingPermissionsAsync, Tracking.requestTrackingPermissionsAsync],
])('%s', (name, getPermission, requestPermission) => {
  const RESPONSES = [
    ['undetermined', { status: 'undetermined', canAskAgain: true }],
    ['granted', { status: 'granted', canAskAgain: true, accessPrivileges: 'all' }],
    ['limited', { status: 'granted', canAskAgain: true, accessPrivileges: 'limited' }],
    ['denied', { status: 'denied', canAskAgain: true }],
    ['blocked', { status: 'denied', canAskAgain: false }],
  ];

  test.each(RESPONSES)('getStatus reports %s', async (expectedStatus, response) => {
    getPermission.mockResolvedValueOnce(response);

    expect(await permissions.getStatus(name)).toBe(expectedStatus);
  });

  test.each(RESPONSES)('requestAccess reports %s', async (expectedStatus, response) => {
    requestPermission.mockResolvedValueOnce(response);

    expect(await permissions.requestAccess(name)).toBe(expectedStatus);
  });
});

test('speech recognition has no system request', () => {
  expect(permissions.hasSystemRequest('speech')).toBe(false);
});

test('tracking has a system request on iOS only', () => {
  expect(permissions.hasSystemRequest('tracking')).toBe(Platform.OS === 'ios');
});

test.each([
  [32, true],
  [33, Platform.OS === 'ios'],
])('at system version %d, whether photos have a system request is %s', (version, expectedResult) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  expect(permissions.hasSystemRequest('photos')).toBe(expectedResult);
});
