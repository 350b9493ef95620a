import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Dimensions } from 'react-native';
import { useSelector } from 'react-redux';

import { ArtworkPickerScreen } from '../screens/ArtworkPickerScreen';
import { CharacterScreen } from '../screens/CharacterScreen';
import { CharacterBuilderScreen } from '../screens/CharacterBuilderScreen';
import { DoodleScreen } from '../screens/DoodleScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { GenerationScreen } from '../screens/GenerationScreen';
import { LegalScreen } from '../screens/LegalScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PermissionScreen } from '../screens/PermissionScreen';
import { PhotoCropScreen } from '../screens/PhotoCropScreen';
import { PhotoOptionsScreen } from '../screens/PhotoOptionsScreen';
import { PhotoSourceScreen } from '../screens/PhotoSourceScreen';
import { PromptScreen } from '../screens/PromptScreen';
import { SceneScreen } from '../screens/SceneScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { StoryEditorScreen } from '../screens/StoryEditorScreen';
import { StoryReaderScreen } from '../screens/StoryReaderScreen';
import { StudioScreen } from '../screens/StudioScreen';
import { selectHasSeenOnboarding } from '../store/preferencesSlice';
import { BottomTabs } from './BottomTabs';

const Stack = createNativeStackNavigator();

const MIN_TABLET_WIDTH = 600;

function isTablet() {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= MIN_TABLET_WIDTH;
}

/** Every screen of the app. Only tablets rotate. */
export function RootStack() {
  const hasSeenOnboarding = useSelector(selectHasSeenOnboarding);
  return (
    <Stack.Navigator
      initialRouteName={hasSeenOnboarding ? 'Tabs' : 'Onboarding'}
      screenOptions={{ headerShown: false, orientation: isTablet() ? 'default' : 'portrait_up' }}
    >
      <Stack.Screen name="Tabs" component={BottomTabs} />
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Prompt" component={PromptScreen} />
      {/* A swipe-back from anywhere on the screen would compete with the photo comparison. */}
      <Stack.Screen name="Generation" component={GenerationScreen} options={{ fullScreenGestureEnabled: false }} />
      <Stack.Screen name="PhotoSource" component={PhotoSourceScreen} />
      <Stack.Screen name="PhotoOptions" component={PhotoOptionsScreen} />
      <Stack.Screen name="CharacterBuilder" component={CharacterBuilderScreen} />
      <Stack.Screen name="Character" component={CharacterScreen} />
      <Stack.Screen name="StoryEditor" component={StoryEditorScreen} />
      <Stack.Screen name="Scene" component={SceneScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
      {/* The swipe-back gesture would compete with drawing, cropping and turning pages. */}
      <Stack.Group screenOptions={{ gestureEnabled: false }}>
        <Stack.Screen name="Studio" component={StudioScreen} />
        <Stack.Screen name="Doodle" component={DoodleScreen} />
        <Stack.Screen name="PhotoCrop" component={PhotoCropScreen} />
        <Stack.Screen name="StoryReader" component={StoryReaderScreen} />
      </Stack.Group>
      {/* These only animate like modals: on iOS a native modal would cover the sheets. */}
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Permission" component={PermissionScreen} />
        <Stack.Screen name="ArtworkPicker" component={ArtworkPickerScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
