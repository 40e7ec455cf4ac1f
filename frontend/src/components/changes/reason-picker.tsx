import { CANCEL_REASONS, type CancelReason } from '@rehab-sport/contract';
import { t } from '@/i18n';
import { Pills } from '../pills';
import { Text } from '../text';

interface Props {
  reason: CancelReason | undefined;
  onChange(reason: CancelReason | undefined): void;
}

export const ReasonPicker = ({ reason, onChange }: Props) => (
  <>
    <Text variant="cardTitle">{t('cancel.reason')}</Text>
    <Pills<CancelReason | undefined>
      label={t('cancel.reason')}
      options={CANCEL_REASONS.map((value) => ({ value, label: t(`cancel.${value}`) }))}
      chosen={reason}
      onChoose={(value) => onChange(value === reason ? undefined : value)}
    />
    <Text colour="muted">{t('cancel.seenBy')}</Text>
  </>
);
