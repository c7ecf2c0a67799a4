import { createElement, useEffect, useState, type ComponentType } from 'react';
import type { Pickers } from '../src/device/device';
import { ErrorBanner } from '../src/ui/banner';

let loadedPickers: Pickers | undefined;

async function loadPickers(): Promise<Pickers> {
  loadedPickers = await import('./deferred-routes');
  return loadedPickers;
}

/** The pickers share the deferred chunk, because a chunk of their own would move modules into the first load. */
function deferPicker<Props extends object>(selectPicker: (pickers: Pickers) => ComponentType<Props>) {
  return function DeferredPicker(props: Props) {
    const [pickers, setPickers] = useState(loadedPickers);
    const [error, setError] = useState<unknown>();
    useEffect(() => {
      if (!pickers && !error) loadPickers().then(setPickers, setError);
    }, [pickers, error]);

    if (!pickers) return <ErrorBanner error={error} onRetry={() => setError(undefined)} />;
    return createElement(selectPicker(pickers), props);
  };
}

export const deferredPickers: Pickers = {
  DayPicker: deferPicker(({ DayPicker }) => DayPicker),
  TimePicker: deferPicker(({ TimePicker }) => TimePicker),
};
