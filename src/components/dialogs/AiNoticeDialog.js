import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Illustration } from '../EmptyState';
import { ListRow } from '../ListRow';

const FACTS = [
  { key: 'sent', icon: 'sparkles-outline', tint: 'yellow' },
  { key: 'checked', icon: 'shield-checkmark-outline', tint: 'green' },
  { key: 'retained', icon: 'time-outline', tint: 'blue' },
];

/** Explains what is sent to the image service. Resolves to true when the user agrees. */
export function AiNoticeDialog({ onResolve }) {
  const { t } = useTranslation('generation');
  const isCompact = useIsCompactWindow();
  return (
    <>
      {!isCompact && <Illustration name="aiNotice" heightRatio={0.16} />}
      <AppText variant="subtitle" align="center">
        {t('aiNotice.title')}
      </AppText>
      <View>
        {FACTS.map(({ key, icon, tint }) => (
          <ListRow
            key={key}
            icon={icon}
            tint={tint}
            title={t(`aiNotice.${key}.title`)}
            description={t(`aiNotice.${key}.message`)}
          />
        ))}
      </View>
      <Button label={t('aiNotice.agree')} onPress={() => onResolve(true)} />
      <Button label={t('common:notNow')} variant="plain" onPress={() => onResolve(false)} />
    </>
  );
}
