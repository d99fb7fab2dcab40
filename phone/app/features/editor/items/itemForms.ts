import type {Items, Kind} from '@town-guide/core/schemas/content';
import type {ComponentType} from 'react';
import {CourseFields} from '../course/CourseFields';
import {courseModel} from '../course/courseModel';
import type {FormModel} from '../form/model';
import {SpotFields} from '../spot/SpotFields';
import {spotModel} from '../spot/spotModel';
import {CouponFields, couponModel} from './couponForm';
import {NoticeFields, noticeModel} from './noticeForm';
import {PamphletFields, pamphletModel} from './pamphletForm';
import {RallyFields, rallyModel} from './rallyForm';

export type ItemDraft = Record<string, unknown>;

export type ItemFormParts<Stored> = {
  model: FormModel<Stored, ItemDraft>;
  Fields: ComponentType;
};

export const itemForms: {[K in Kind]: ItemFormParts<Items[K]>} = {
  spots: {model: spotModel, Fields: SpotFields},
  courses: {model: courseModel, Fields: CourseFields},
  rallies: {model: rallyModel, Fields: RallyFields},
  coupons: {model: couponModel, Fields: CouponFields},
  pamphlets: {model: pamphletModel, Fields: PamphletFields},
  notices: {model: noticeModel, Fields: NoticeFields},
};
