import BackgroundFetch from 'react-native-background-fetch';

/** Runs `work` whenever the system wakes the app: every 15 minutes at best. Call it as the bundle loads. */
export function registerBackgroundFetch(work: () => Promise<unknown>) {
  const finish = (taskId: string) => BackgroundFetch.finish(taskId);
  const run = (taskId: string) => work().finally(() => finish(taskId));

  // Android, once the app's screens are closed.
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) => {
    await (timeout ? finish(taskId) : run(taskId));
  });
  BackgroundFetch.configure(
    {
      minimumFetchInterval: 15,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    run,
    finish,
    // iOS rejects when Background App Refresh is off, which is the visitor's choice.
  ).catch(() => {});
}
