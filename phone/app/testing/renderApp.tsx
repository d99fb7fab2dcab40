import {render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {Navigation} from '../navigation/Navigation';
import {Providers} from '../providers/Providers';
import {startApp} from './startApp';

/** The whole app, opened by the link to `path`, such as `spots/shrine`. */
export async function renderApp(path = '', options = {}) {
  const app = await startApp(options);
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(`townguide://app/${path}`);
  await render(
    <Providers runtime={Promise.resolve(app)}>
      <Navigation />
    </Providers>,
  );
  await screen.findAllByRole('heading');
  return app;
}
