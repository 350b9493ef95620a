import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { ServicesContext } from '../hooks/useServices';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function CrashScreen({ onReset }) {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('crash.action')} onPress={onReset} />}>
      <EmptyState illustration="error" title={t('crash.title')} message={t('crash.message')} />
    </Screen>
  );
}

/** Reports a render error and offers to mount `children` again. */
export class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.context.crashReports.reportError(error);
  }

  render() {
    if (this.state.hasError) return <CrashScreen onReset={() => this.setState({ hasError: false })} />;
    return this.props.children;
  }
}
