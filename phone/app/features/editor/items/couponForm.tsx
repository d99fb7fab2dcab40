import {couponInputSchema, type Coupon} from '@town-guide/core/schemas/coupon';
import type {Town} from '@town-guide/core/schemas/town';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Panel} from '../../../ui/Card';
import {englishDraft, englishInput} from '../form/english';
import {EnglishPanel} from '../form/EnglishPanel';
import {HeadingEntry} from '../form/HeadingEntry';
import {ItemEntry} from '../form/ItemEntry';
import {readDay, today, type FormModel} from '../form/model';
import {SwitchEntry} from '../form/SwitchEntry';
import {TextEntry} from '../form/TextEntry';
import {PeriodEntry} from './PeriodEntry';
import {pinDraft, pinInput} from './pin';
import {PinPanel} from './PinPanel';

const toDraft = (coupon: Coupon | null, town: Town) => ({
  title: coupon?.title ?? '',
  discountText: coupon?.discountText ?? '',
  shopSpotId: coupon?.shopSpotId ?? '',
  validFrom: coupon?.validFrom ?? today(town),
  validTo: coupon?.validTo ?? '',
  oncePerUser: coupon?.oncePerUser ?? true,
  en: englishDraft(coupon),
  ...pinDraft(coupon),
});
type CouponDraft = ReturnType<typeof toDraft>;

export const couponModel: FormModel<Coupon, CouponDraft> = {
  schema: couponInputSchema,
  toDraft,
  toInput: (draft, reading) => ({
    ...draft,
    validFrom: readDay('validFrom', draft.validFrom, reading),
    validTo: readDay('validTo', draft.validTo, reading),
    staffPin: pinInput(draft, reading),
    en: englishInput(draft.en),
  }),
};

export function CouponFields() {
  const {t} = useTranslation();
  const {control} = useFormContext<CouponDraft>();
  const labels = {
    title: t('editorForm.title'),
    discountText: t('editorForm.coupon.discount'),
  };
  return (
    <>
      <Panel>
        <HeadingEntry name="title" />
        <TextEntry
          control={control}
          name="discountText"
          required
          label={labels.discountText}
          hint={t('editorForm.coupon.discountHint')}
        />
        <ItemEntry
          control={control}
          name="shopSpotId"
          kind="spots"
          label={t('editorForm.coupon.shop')}
        />
        <PeriodEntry control={control} first="validFrom" last="validTo" />
        <SwitchEntry
          control={control}
          name="oncePerUser"
          label={t('editorForm.coupon.once')}
        />
      </Panel>
      <PinPanel />
      <EnglishPanel labels={labels} />
    </>
  );
}
