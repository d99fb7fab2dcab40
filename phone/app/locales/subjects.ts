export {common} from './common';
export {coupons} from './coupons';
export {handoff} from './handoff';
export {home} from './home';
export {map} from './map';
