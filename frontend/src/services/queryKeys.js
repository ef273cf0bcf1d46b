/** Every query key. A shorter key is a prefix that invalidates the longer ones. */
export const queryKeys = {
  profile: ['profile'],
  pools: ['pool'],
  pool: (filters) => ['pool', filters],
  job: (jobId) => ['job', jobId],
  returnJobs: (jobId) => ['returnJobs', jobId],
  nextStopRoute: (jobId, stop) => ['nextStopRoute', jobId, stop],
  evidencePhoto: (evidenceId, size) => ['evidencePhoto', evidenceId, size],
  notifications: ['notifications'],
  payoutAccount: ['payoutAccount'],
  places: (parameters) => ['places', parameters],

  // Data that is derived from the jobs that the user drives or posted. Any change to such a job invalidates it.
  ownJobs: ['ownJobs'],
  driverJobs: (parameters) => ['ownJobs', 'driver', parameters],
  completedJobs: ['ownJobs', 'completed'],
  postedJobs: (parameters) => ['ownJobs', 'posted', parameters],
  earnings: (timeZone) => ['ownJobs', 'earnings', timeZone],
  feeAdjustments: ['ownJobs', 'feeAdjustments'],
  deletionStatus: ['ownJobs', 'deletionStatus'],
  fleet: ['ownJobs', 'fleet'],
};
