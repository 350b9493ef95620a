import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';
import { Button } from '../Button';

/** Asks before an action. Resolves to true when confirmed. */
export function ConfirmDialog({ title, message, confirmLabel, isDestructive = false, onResolve }) {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="heading">{title}</AppText>
      <AppText color="textSecondary">{message}</AppText>
      <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={() => onResolve(true)} />
      <Button label={t('cancel')} variant="secondary" onPress={() => onResolve(false)} />
    </>
  );
}
