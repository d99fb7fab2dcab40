import {Navigation} from './app/navigation/Navigation';
import {Providers} from './app/providers/Providers';
import {sharedRuntime} from './app/providers/sharedRuntime';

/** iOS hands over the link that opened the app: see SceneDelegate.swift. */
export function App({launchUrl}: {launchUrl?: string}) {
  return (
    <Providers runtime={sharedRuntime()}>
      <Navigation launchUrl={launchUrl} />
    </Providers>
  );
}
