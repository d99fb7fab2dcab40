import {Banner, type Action} from '../../../ui/Banner';

type Props = {failure: {message?: string} | null | undefined; action?: Action};

export function FailureBanner({failure, action}: Props) {
  return failure?.message ? (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      message={failure.message}
      action={action}
    />
  ) : null;
}
