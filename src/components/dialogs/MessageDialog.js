import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

/** An illustrated message with one button. */
export function MessageDialog({ illustration, title, message, onResolve }) {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState illustration={illustration} title={title} message={message} />
      <Button label={t('ok')} onPress={onResolve} />
    </>
  );
}
