import { createContext, useCallback, useRef, useState } from 'react';

import { Sheet, SheetProvider } from './Sheet';

export const DialogContext = createContext(null);

function DialogSheet({ dialog: { Content, props, resolve }, onClosed }) {
  const [isOpen, setIsOpen] = useState(true);

  function handleResolve(result) {
    setIsOpen(false);
    resolve(result);
  }

  function handleClose() {
    // A promise keeps its first result, so this affects only a dialog that the user dismissed.
    handleResolve(undefined);
    onClosed();
  }

  return (
    <Sheet isOpen={isOpen} onClose={handleClose}>
      <Content {...props} onResolve={handleResolve} />
    </Sheet>
  );
}

/** Hosts the sheets that `useDialog` opens. */
export function DialogProvider({ children }) {
  const [dialogs, setDialogs] = useState([]);
  const nextKey = useRef(0);

  const openDialog = useCallback((Content, props) => {
    const key = nextKey.current++;
    return new Promise((resolve) => setDialogs((current) => [...current, { key, Content, props, resolve }]));
  }, []);

  const removeDialog = (key) => setDialogs((current) => current.filter((dialog) => dialog.key !== key));

  return (
    <DialogContext value={openDialog}>
      <SheetProvider>
        {children}
        {dialogs.map((dialog) => (
          <DialogSheet key={dialog.key} dialog={dialog} onClosed={() => removeDialog(dialog.key)} />
        ))}
      </SheetProvider>
    </DialogContext>
  );
}
