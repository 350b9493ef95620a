import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createTextSchema } from '../../constants/validation';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { TextField } from '../TextField';

/** Edits one text, such as a title. Resolves to the trimmed text when saved. */
export function TextInputDialog({ title, initialText = '', minLength, maxLength, onResolve, ...fieldProps }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { text: initialText },
    resolver: zodResolver(z.object({ text: createTextSchema({ minLength, maxLength }) })),
  });
  const saveText = handleSubmit(({ text }) => onResolve(text));
  return (
    <>
      <AppText variant="heading">{title}</AppText>
      <TextField
        control={control}
        name="text"
        maxLength={maxLength}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={saveText}
        {...fieldProps}
      />
      <Button label={t('save')} onPress={saveText} />
    </>
  );
}
