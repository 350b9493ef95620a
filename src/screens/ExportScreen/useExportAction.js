import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';

import { MessageDialog } from '../../components/dialogs/MessageDialog';
import { useDialog } from '../../hooks/useDialog';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { createExportFile } from '../../store/exportThunks';
import { describeExportError, isExpectedError } from './describeExportError';

function getTextFieldName({ format, hasCover }) {
  if (format === 'card') return 'message';
  return hasCover ? 'bookTitle' : null;
}

/** Creates the file and opens the share sheet or the print dialog. `progress` runs from 0 to 1, and is null when idle. */
export function useExportAction({ cache }, job, form) {
  const { t } = useTranslation('export');
  const dispatch = useDispatch();
  const { crashReports, haptics, printer, sharing } = useServices();
  const openDialog = useDialog();
  const showToast = useToast();
  const [progress, setProgress] = useState(null);
  // It is set until the system's dialog closes, because a second call during the first throws.
  const activeController = useRef(null);

  useEffect(() => () => activeController.current?.abort(), []);

  async function createAndOpenFile(openFile, signal) {
    const fieldName = getTextFieldName(form.values);
    if (fieldName && !(await form.validateFields(fieldName))) {
      showToast(t(`invalid.${fieldName}`), { isError: true });
      return;
    }
    Keyboard.dismiss();
    setProgress(0);
    const onProgress = (fraction) => !signal.aborted && setProgress(fraction);
    const file = await dispatch(createExportFile({ cache, job, format: form.values.format, signal, onProgress }));
    if (!file) return;
    setProgress(null);
    haptics.playSuccess();
    await openFile(file);
  }

  function finishExport() {
    activeController.current = null;
    setProgress(null);
  }

  async function startExport(openFile) {
    if (activeController.current) return;
    const controller = new AbortController();
    activeController.current = controller;
    try {
      await createAndOpenFile(openFile, controller.signal);
    } catch (error) {
      if (!isExpectedError(error)) crashReports.reportError(error);
      openDialog(MessageDialog, describeExportError(t, error));
    }
    if (!controller.signal.aborted) finishExport();
  }

  function cancelExport() {
    activeController.current?.abort();
    finishExport();
  }

  return {
    progress,
    shareExport: () => startExport((file) => sharing.shareFile(file)),
    printExport: () => startExport((file) => printer.printFile(file)),
    cancelExport,
  };
}
