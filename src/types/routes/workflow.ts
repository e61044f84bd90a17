export type WorkflowRoutes = {
  TaskDetail: { taskId: string };
};
