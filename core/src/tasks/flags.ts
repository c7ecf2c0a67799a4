import type { Category } from '../categories';

export interface SafetyFlags {
  children: boolean;
  atHome: boolean;
  needsApproval: boolean;
  needsPair: boolean;
  needsDbs: boolean;
}

const CHILDREN_CATEGORIES: Category[] = ['quran', 'children_science', 'children_outdoor'];

/** Returns the requested flags plus those that the category or another flag forces on. */
export function applyForcedFlags(task: Partial<SafetyFlags> & { category: Category }): SafetyFlags {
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
