import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { TextField } from '../../../components/TextField';
import { MAX_CARD_MESSAGE_LENGTH } from '../../../engine/export/constants';
import { CardLayoutPicker } from './CardLayoutPicker';
import { OptionHint, PaperRow, SheetSwitch } from './OptionRows';

/** The layout and message of a card, and whether it is sent or printed. */
export function CardOptions({ form, renderer, job }) {
  const { t } = useTranslation('export');
  const { cardLayout, message, isSheet } = form.values;

  function selectLayout(nextLayout) {
    const hasDefaultMessage = message === t(`card.defaultMessages.${cardLayout}`);
    if (hasDefaultMessage) form.setValue('message', t(`card.defaultMessages.${nextLayout}`));
    form.setValue('cardLayout', nextLayout);
  }

  return (
    <>
      <CardLayoutPicker renderer={renderer} job={job} onChange={selectLayout} />
      <TextField
        control={form.control}
        name="message"
        label={t('card.message')}
        maxLength={MAX_CARD_MESSAGE_LENGTH}
        multiline
        inputStyle={styles.message}
      />
      <SheetSwitch form={form} />
      {isSheet && (
        <>
          <OptionHint>{t('card.hint')}</OptionHint>
          <Card>
            <PaperRow form={form} />
          </Card>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ message: { minHeight: 46 } });
