import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { profileSchema } from '../../constants/characters';
import { useDialog } from '../../hooks/useDialog';
import { editCharacter } from '../../store/charactersSlice';

const resolver = zodResolver(profileSchema);

/** Holds the form of an existing character, and asks before unsaved changes are lost. */
export function useProfileForm({ id, name, traits, description }) {
  const { t } = useTranslation('characters');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openDialog = useDialog();
  const [isClosing, setIsClosing] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { name, traits, description },
    resolver,
  });

  usePreventRemove(formState.isDirty && !isClosing, async ({ data }) => {
    const isConfirmed = await openDialog(ConfirmDialog, {
      title: t('editor.discardTitle'),
      message: t('editor.discardMessage', { name }),
      confirmLabel: t('editor.discard'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // The screen can close only after a render has lifted the guard above.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  return {
    control,
    saveAndClose: handleSubmit((profile) => {
      dispatch(editCharacter({ id, changes: profile }));
      setIsClosing(true);
    }),
  };
}
