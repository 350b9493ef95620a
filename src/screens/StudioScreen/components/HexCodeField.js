import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { TextField } from '../../../components/TextField';
import { formatColor } from '../harmonies';

const HEX_CODE_PATTERN = /^\s*#?([\da-f]{6}|[\da-f]{3})\s*$/i;
const FULL_DIGIT_COUNT = 6;
const resolver = zodResolver(z.object({ hexCode: z.string().regex(HEX_CODE_PATTERN, 'studio:colors.invalidHexCode') }));

/** Shows `color` as a hex code. Six digits apply as they are typed, and three on submitting. */
export function HexCodeField({ color, onChange }) {
  const { t } = useTranslation('studio');
  const { control, handleSubmit, subscribe } = useForm({ values: { hexCode: color }, mode: 'onBlur', resolver });
  const submitHexCode = handleSubmit(({ hexCode }) => onChange(formatColor(`#${HEX_CODE_PATTERN.exec(hexCode)[1]}`)));

  useEffect(() => {
    function applyTypedCode({ values, type }) {
      const digits = HEX_CODE_PATTERN.exec(values.hexCode)?.[1];
      if (type === 'change' && digits?.length === FULL_DIGIT_COUNT) onChange(formatColor(`#${digits}`));
    }
    return subscribe({ formState: { values: true }, callback: applyTypedCode });
  }, [subscribe, onChange]);

  return (
    <TextField
      control={control}
      name="hexCode"
      label={t('colors.hexCode')}
      isLabelHidden
      placeholder={t('colors.hexCode')}
      autoCapitalize="characters"
      autoCorrect={false}
      selectTextOnFocus
      returnKeyType="done"
      onSubmitEditing={submitHexCode}
    />
  );
}
