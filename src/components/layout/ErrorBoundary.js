import { useNavigation } from '@react-navigation/native';
import { ErrorBoundary as ReactErrorBoundary } from 'react-error-boundary';

import { ErrorState } from '../ui/ErrorState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** A navigator's screenLayout: confines a render error to the screen that threw it. */
export function wrapInErrorBoundary({ children }) {
  return <ReactErrorBoundary FallbackComponent={ErrorFallback}>{children}</ReactErrorBoundary>;
}

function ErrorFallback({ resetErrorBoundary }) {
  const navigation = useNavigation();
  return (
    <Screen header={navigation.canGoBack() && <ScreenHeader title="Withy" />}>
      <ErrorState
        title="This page could not be shown"
        message="Your baskets are safe, and the rest of Withy still works."
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
