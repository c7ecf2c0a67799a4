export interface CommunityTables {
  installation: { purpose: string };
  community: { name: string; contactEmail: string | null; contactPhone: string | null };
}
