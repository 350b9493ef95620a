import { useController } from 'react-hook-form';

import { TextField } from './TextField';
import { VoiceButton } from './VoiceButton';

/** A multiline `TextField` with a voice button that appends what the user says. */
export function DictationField({ control, name, ...fieldProps }) {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <TextField
      control={control}
      name={name}
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      accessory={<VoiceButton onTranscript={(transcript) => onChange(`${value.trim()} ${transcript}`.trim())} />}
      {...fieldProps}
    />
  );
}
