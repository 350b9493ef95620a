import { PAPER_COLOR } from '../constants';
import { History } from '../History';
import { createFillOperation } from '../operations';

export const UNDO_ENTRY = { type: 'undo' };
export const REDO_ENTRY = { type: 'redo' };

const UNDO_LINE = JSON.stringify(UNDO_ENTRY);
const REDO_LINE = JSON.stringify(REDO_ENTRY);

/** Returns the log line of an operation, `UNDO_ENTRY` or `REDO_ENTRY`. */
export function formatLogEntry(entry) {
  return `${JSON.stringify(entry)}\n`;
}

/** Parses an operation's line. A damaged line becomes a step that paints nothing, so the rest of the artwork opens. */
export function parseOperation(line) {
  try {
    return JSON.parse(line);
  } catch {
    return createFillOperation({ regionIndexes: [], color: PAPER_COLOR });
  }
}

/**
 * Replays the undos and redos of `logText`. The history's operations are unparsed lines, so that the caller can parse
 * only those that its checkpoint lacks.
 */
export function scanLog(logText) {
  const history = new History();
  for (const line of logText.split('\n')) {
    if (line === UNDO_LINE) history.undoOperation();
    else if (line === REDO_LINE) history.redoOperation();
    else if (line !== '') history.pushOperation(line);
  }
  return history;
}
