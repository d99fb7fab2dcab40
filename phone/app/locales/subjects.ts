export {common} from './common';
export {coupons} from './coupons';
export {handoff} from './handoff';
export {home} from './home';
export {rally} from './rally';
export {sensors} from './sensors';
export {map} from './map';
