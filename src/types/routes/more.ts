export type MoreRoutes = {
  SyncStatus: undefined;
  Profile: undefined;
  Diagnostics: undefined;
};
