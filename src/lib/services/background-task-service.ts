export interface BackgroundTaskService {
  /** Asks the system to run `task` periodically. Call it at module scope: a background launch mounts no component. */
  registerTask(task: () => Promise<void>): Promise<void>;
}
