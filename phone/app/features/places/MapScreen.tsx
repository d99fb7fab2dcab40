import {PlaceBrowser} from './PlaceBrowser';

export const MapScreen = () => <PlaceBrowser entrance="map" />;
