import { ScreenFrame } from '../../components/Screen';
import { DeniedExplanation } from './components/DeniedExplanation';
import { PrePrompt } from './components/PrePrompt';
import { usePermissionState } from './usePermissionState';

/** The pre-prompt and the denied state of the permission `route.params.name`. `usePermissionRequest` opens it. */
export function PermissionScreen({ route }) {
  const { name } = route.params;
  const { step, isDismissible, requestAccess, askAgain, openSettings, closeScreen } = usePermissionState(name);

  if (step === null) return <ScreenFrame />;
  if (step === 'denied') {
    return (
      <DeniedExplanation
        name={name}
        onOpenSettings={openSettings}
        onAskAgain={askAgain}
        onChooseAlternative={() => closeScreen('alternative')}
      />
    );
  }
  return (
    <PrePrompt
      name={name}
      isConsent={step === 'consent'}
      onAccept={requestAccess}
      onDecline={isDismissible ? () => closeScreen('declined') : null}
    />
  );
}
