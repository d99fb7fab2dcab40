import {PlaceBrowser} from './PlaceBrowser';

export const SearchScreen = () => <PlaceBrowser entrance="search" />;
