import { use } from 'react';

import { DialogContext } from '../components/DialogProvider';

/**
 * Returns `openDialog(Content, props)`, which shows `Content` in a sheet. Its promise resolves to the value that
 * `Content` passes to its `onResolve` prop, or to undefined when the user dismisses the sheet.
 */
export const useDialog = () => use(DialogContext);
