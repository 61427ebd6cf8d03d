import { usePreventRemove } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import CodeForm from '../components/forms/CodeForm';
import Field from '../components/forms/Field';
import FormBody from '../components/forms/FormBody';
import TextField from '../components/forms/TextField';
import Banner from '../components/ui/Banner';
import Screen from '../components/ui/Screen';
import SegmentedTabs from '../components/ui/SegmentedTabs';
import { PAYOUT_METHODS } from '../functions/domain/payoutDetails';
import { sendPayoutCode } from '../helpers/ledger';
import usePayoutForm from '../hooks/usePayoutForm';
import { useAccount } from '../stores/session';
import { showToast } from '../stores/toast';

export default function PayoutDetailsScreen({ navigation }) {
    const { t } = useTranslation();
    const { phone, payoutLabel } = useAccount();
    const { detailsForm, codeForm, isReplacement, needsCode, editDetails } = usePayoutForm(() => {
        showToast(t('payout.saved'));
        navigation.goBack();
    });
    const { control } = detailsForm;
    const method = useWatch({ control, name: 'method' });
    // The back button and the back gesture return from the code to the details, as the header does.
    usePreventRemove(needsCode, ({ data: { action } }) =>
        codeForm.getIsSaving() ? navigation.dispatch(action) : editDetails(),
    );

    if (needsCode) {
        return (
            <Screen title={t('code.title')} onBack={editDetails}>
                <CodeForm form={codeForm} phone={phone} onResend={sendPayoutCode} />
            </Screen>
        );
    }
    return (
        <Screen title={t('payout.title')}>
            <FormBody
                form={detailsForm}
                guardsChanges
                submitLabel={t(isReplacement ? 'welcome.sendCode' : 'common.save')}
            >
                <Banner
                    tone="positive"
                    icon="bank-outline"
                    message={payoutLabel ? t('payout.current', { payoutLabel }) : t('payout.intro')}
                />
                <Field control={control} name="method" label={t('payout.method')}>
                    {(field) => (
                        <SegmentedTabs
                            values={PAYOUT_METHODS}
                            getLabel={(option) => t(`payout.methods.${option}`)}
                            {...field}
                        />
                    )}
                </Field>
                <TextField
                    control={control}
                    name="holderName"
                    label={t('payout.holderName')}
                    autoCapitalize="words"
                />
                {method === 'upi' ? (
                    <TextField
                        control={control}
                        name="upiId"
                        label={t('payout.upiId')}
                        hint={t('payout.upiHint')}
                        inputMode="email"
                        autoCapitalize="none"
                        autoCorrect={false}
                    />
                ) : (
                    <>
                        <TextField
                            control={control}
                            name="accountNumber"
                            label={t('payout.accountNumber')}
                            inputMode="numeric"
                        />
                        <TextField
                            control={control}
                            name="ifsc"
                            label={t('payout.ifsc')}
                            hint={t('payout.ifscHint')}
                            autoCapitalize="characters"
                            autoCorrect={false}
                        />
                    </>
                )}
            </FormBody>
        </Screen>
    );
}
