import { use } from 'react';
import type { Pickers } from '../src/device/device';
import { getDeferredChunk } from './load-deferred-chunk';

function usePickers(): Pickers {
  const chunk = getDeferredChunk();
  return chunk instanceof Promise ? use(chunk) : chunk;
}

export const deferredPickers: Pickers = {
  DayPicker: function DeferredDayPicker(props) {
    const pickers = usePickers();
    return <pickers.DayPicker {...props} />;
  },
  TimePicker: function DeferredTimePicker(props) {
    const pickers = usePickers();
    return <pickers.TimePicker {...props} />;
  },
};
