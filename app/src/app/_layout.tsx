import { ErrorBoundary } from '../shell/error-boundary';

export { RootLayout as default } from '../shell/root-layout';
export { ErrorBoundary };

// The layout's own boundary unmounts the navigator, which discards the address that a retry must reload.
export const unstable_settings = { screenErrorBoundary: ErrorBoundary };
