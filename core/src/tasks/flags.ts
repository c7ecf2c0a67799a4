import type { Category } from '../categories';

export const SAFETY_FLAGS = ['children', 'atHome', 'needsApproval', 'needsPair', 'needsDbs'] as const;
export type SafetyFlag = (typeof SAFETY_FLAGS)[number];
export type SafetyFlags = Record<SafetyFlag, boolean>;

type RequestedFlags = Partial<SafetyFlags> & { category: Category };

const CHILDREN_CATEGORIES: Category[] = ['quran', 'children_science', 'children_outdoor'];

/** Returns the requested flags plus those that the category or another flag forces on. */
export function applyForcedFlags(task: RequestedFlags): SafetyFlags {
  const children = CHILDREN_CATEGORIES.includes(task.category) || task.children === true;
  const atHome = task.category === 'neighbour_help' || task.atHome === true;
  return {
    children,
    atHome,
    needsApproval: children || task.needsApproval === true,
    needsPair: atHome || task.needsPair === true,
    needsDbs: atHome || task.needsDbs === true,
  };
}

export function isFlagForced(task: RequestedFlags, flag: SafetyFlag): boolean {
  return applyForcedFlags({ ...task, [flag]: false })[flag];
}
