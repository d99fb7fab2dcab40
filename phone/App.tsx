import {Navigation} from './app/navigation/Navigation';
import {Providers} from './app/providers/Providers';
import {sharedRuntime} from './app/providers/sharedRuntime';

export function App() {
  return (
    <Providers runtime={sharedRuntime()}>
      <Navigation />
    </Providers>
  );
}
