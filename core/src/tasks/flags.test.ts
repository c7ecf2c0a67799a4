import { expect, test } from 'vitest';
import { applyForcedFlags } from './flags';

test.each(['quran', 'children_science', 'children_outdoor'])(
  '%s is always a children’s task that needs approval',
  (category) => {
    expect(applyForcedFlags({ category, children: false, needsApproval: false })).toMatchObject({
      children: true,
      needsApproval: true,
    });
  },
);
