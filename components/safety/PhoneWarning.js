import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { containsMobileNumber } from '../../functions/domain/riskyText';
import Banner from '../ui/Banner';

/** Warns, without blocking, when one of the public fields `names` holds a phone number. */
export default function PhoneWarning({ control, names }) {
    const { t } = useTranslation();
    const texts = useWatch({ control, name: names });
    return texts.some(containsMobileNumber) ? (
        <Banner icon="shield-alert-outline" message={t('safety.phoneWarning')} />
    ) : null;
}
