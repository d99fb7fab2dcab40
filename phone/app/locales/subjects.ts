export {common} from './common';
export {home} from './home';
export {coupons} from './coupons';
