/** The kind of item that each type of link opens. */
export const linkedKinds = {
  spot: 'spots',
  course: 'courses',
  coupon: 'coupons',
  rally: 'rallies',
  notice: 'notices',
  pamphlet: 'pamphlets',
} as const;
