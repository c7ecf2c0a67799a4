export interface CommunityTables {
  installation: { purpose: string };
}
