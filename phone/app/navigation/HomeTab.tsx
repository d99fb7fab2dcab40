import {HomeScreen} from '../features/home/HomeScreen';
import {FirstLaunch} from '../features/welcome/FirstLaunch';

export function HomeTab() {
  return (
    <>
      <HomeScreen />
      <FirstLaunch />
    </>
  );
}
