import {absoluteUrl} from '../../config/settings';

export const courseLink = (id: string) =>
  absoluteUrl(`/app/courses/${encodeURIComponent(id)}`);
