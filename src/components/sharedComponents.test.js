import { screen } from '@testing-library/react-native';

import { createTestRuntime } from '../../test/createTestRuntime';
import { passParentalGate } from '../../test/passParentalGate';
import { pressControl } from '../../test/pressControl';
import { renderScreens } from '../../test/renderScreens';
import { AppText } from './AppText';
import { ParentalGateDialog } from './dialogs/ParentalGateDialog';
import { ErrorBoundary } from './ErrorBoundary';

async function renderElement(element) {
  const runtime = await createTestRuntime();
  const reportError = jest.spyOn(runtime.services.crashReports, 'reportError').mockImplementation();
  await renderScreens(runtime, { Prompt: () => element });
  return { reportError };
}

describe('ParentalGateDialog', () => {
  test('the correct product passes', async () => {
    const onResolve = jest.fn();
    await renderElement(<ParentalGateDialog onResolve={onResolve} />);

    await passParentalGate();

    expect(onResolve).toHaveBeenCalledWith(true);
  });

  test('a wrong answer asks again', async () => {
    const onResolve = jest.fn();
    await renderElement(<ParentalGateDialog onResolve={onResolve} />);

    await pressControl('1');
    await pressControl('2');

    expect(screen.getByText("Not quite. Here's another.")).toBeOnTheScreen();
    expect(onResolve).not.toHaveBeenCalled();
  });
});

describe('ErrorBoundary', () => {
  const renderError = new Error('Render failed');
  let shouldThrow;

  function UnstableContent() {
    if (shouldThrow) throw renderError;
    return <AppText>Content</AppText>;
  }

  const renderBoundary = () =>
    renderElement(
      <ErrorBoundary>
        <UnstableContent />
      </ErrorBoundary>,
    );

  beforeEach(() => {
    shouldThrow = true;
    jest.spyOn(console, 'error').mockImplementation();
  });

  test('a render error is reported', async () => {
    const { reportError } = await renderBoundary();

    expect(reportError).toHaveBeenCalledWith(renderError);
  });

  test('"Start again" mounts the content again', async () => {
    await renderBoundary();
    shouldThrow = false;

    await pressControl('Start again');

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});
