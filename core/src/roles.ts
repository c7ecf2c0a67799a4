/** In ascending order of privilege. */
export const ROLES = ['volunteer', 'organiser', 'coordinator'] as const;
export type Role = (typeof ROLES)[number];

/** Roles nest: a coordinator is also an organiser, and an organiser is also a volunteer. */
export function hasRole(person: { role: Role }, requiredRole: Role): boolean {
  return ROLES.indexOf(person.role) >= ROLES.indexOf(requiredRole);
}
