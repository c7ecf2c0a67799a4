export const WORKER_TIMING = {
  /** How often an idle worker checks the outbox and each queue. */
  pollIntervalMs: 1000,
  sweepIntervalMs: 60_000,
  /** How long `stop` waits for sends in flight. A job that is still active then is retried once it expires. */
  stopTimeoutMs: 9000,
  /** pg-boss waits between one and two times this before the first retry, and doubles it for each later one. */
  retryDelaySeconds: 30,
  /** When an active job is presumed lost. Exceeds the time that a full SMTP queue needs to time out. */
  jobExpirySeconds: 180,
  /** How often pg-boss looks for expired jobs. It can skip every second run. */
  maintenanceIntervalSeconds: 15,
};

export type WorkerTiming = typeof WORKER_TIMING;
