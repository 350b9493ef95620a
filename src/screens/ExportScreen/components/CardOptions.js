import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { TextField } from '../../../components/TextField';
import { MAX_CARD_MESSAGE_LENGTH } from '../../../engine/export/constants';
import { OptionHint, PaperRow, SheetSwitch } from './OptionRows';

/** The message of a card, and whether it is sent or printed. */
export function CardOptions({ form }) {
  const { t } = useTranslation('export');
  return (
    <>
      <TextField
        control={form.control}
        name="message"
        label={t('card.message')}
        maxLength={MAX_CARD_MESSAGE_LENGTH}
        placeholder={t('card.messagePlaceholder')}
        isLabelHidden
        multiline
        inputStyle={styles.message}
      />
      <SheetSwitch form={form} />
      {form.values.isSheet && (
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
