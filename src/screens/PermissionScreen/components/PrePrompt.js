import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { PermissionLayout } from './PermissionLayout';

const TOPIC_TINTS = { purpose: 'blue', recipient: 'yellow', retention: 'green' };

const TOPIC_ICONS = {
  camera: { purpose: 'camera-outline', recipient: 'sparkles-outline', retention: 'time-outline' },
  photos: { purpose: 'image-outline', recipient: 'sparkles-outline', retention: 'time-outline' },
  microphone: { purpose: 'mic-outline', recipient: 'chatbubble-ellipses-outline', retention: 'trash-outline' },
  speech: { purpose: 'text-outline', recipient: 'shield-checkmark-outline', retention: 'trash-outline' },
  tracking: { purpose: 'bug-outline', recipient: 'paper-plane-outline', retention: 'toggle-outline' },
};

/**
 * Explains why the app needs a permission, where the data goes and how long it stays. With `isConsent` no system request
 * follows. Without `onDecline` it has one button.
 */
export function PrePrompt({ name, isConsent, onAccept, onDecline }) {
  const { t } = useTranslation('permissions');

  return (
    <PermissionLayout
      illustration={name}
      title={t(`${name}.title`)}
      message={t(isConsent ? `${name}.consentMessage` : `${name}.systemMessage`)}
      footer={
        <>
          <Button label={t(isConsent ? 'agree' : 'common:continue')} onPress={onAccept} />
          {onDecline && <Button label={t('common:notNow')} variant="plain" onPress={onDecline} />}
        </>
      }
    >
      <Card>
        {Object.entries(TOPIC_TINTS).map(([topic, tint]) => (
          <ListRow
            key={topic}
            icon={TOPIC_ICONS[name][topic]}
            tint={tint}
            title={t(`${name}.${topic}.title`)}
            description={t(`${name}.${topic}.description`)}
          />
        ))}
      </Card>
    </PermissionLayout>
  );
}
