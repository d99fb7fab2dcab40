import type {Day} from '@town-guide/core/time/townTime';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDay} from '../../locales/formats';
import {ContentScreen} from '../../parts/ContentScreen';
import {useAppSelector, useDates} from '../../state/hooks';
import {selectClaimStatus, type Claim} from '../../state/redemptions/redeem';
import {selectRedemption} from '../../state/redemptions/selectors';
import {AppText} from '../../ui/AppText';
import {Banner} from '../../ui/Banner';
import {Button} from '../../ui/Button';
import {ScrollColumn} from '../../ui/Screen';
import {showToast} from '../../ui/Toasts';
import {PinPanel} from './PinPanel';
import {Receipt} from './Receipt';
import {useBothLanguages} from './useBothLanguages';
import {usePinEntry} from './usePinEntry';

type Props = {claim: Claim; days: [Day, Day]; children: ReactNode};

/** What happens at the counter, for a prize and a coupon alike. Its children say what is on offer. */
export function Counter({claim, days: [firstDay, lastDay], children}: Props) {
  const {t} = useTranslation();
  const both = useBothLanguages();
  const dates = useDates();
  const status = useAppSelector(state => selectClaimStatus(state, claim));
  const latest = useAppSelector(state =>
    selectRedemption(state, claim.kind, claim.itemId),
  );
  const [justRedeemed, setJustRedeemed] = useState(false);
  const entry = usePinEntry(claim, () => {
    setJustRedeemed(true);
    showToast(both(say => say('redeem.redeemed'), ' / '));
  });
  const receipt = (justRedeemed || status === 'used') && latest;
  const isOpen = !receipt && status === 'valid';
  const refusal = !receipt && status !== 'valid' && status !== 'used' && status;

  return (
    <ContentScreen
      title={t(`redeem.titles.${claim.kind}`)}
      ground="grey"
      footer={
        <Button
          label={
            receipt
              ? t('redeem.redeemed')
              : both(say => say('redeem.submit'), ' / ')
          }
          disabled={!isOpen || entry.lockSeconds > 0}
          busy={entry.checking}
          onPress={entry.submit}
        />
      }>
      <ScrollColumn>
        {receipt && <Receipt redeemedAt={receipt.redeemedAt} />}
        {children}
        {refusal && (
          <Banner
            tone="danger"
            message={both((say, language) =>
              say(`redeem.refusals.${refusal}`, {
                day: formatDay(
                  refusal === 'coming' ? firstDay : lastDay,
                  'date',
                  language,
                ),
              }),
            )}
          />
        )}
        {isOpen && <PinPanel entry={entry} />}
        {isOpen && latest && (
          <AppText variant="caption" center>
            {t('redeem.lastUsed', {time: dates.instant(latest.redeemedAt)})}
          </AppText>
        )}
        {receipt && status === 'valid' && (
          <Button
            look="quiet"
            label={t('redeem.useAgain')}
            onPress={() => setJustRedeemed(false)}
          />
        )}
      </ScrollColumn>
    </ContentScreen>
  );
}
