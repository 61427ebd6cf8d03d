import { useTranslation } from 'react-i18next';
import CaseDecisionForm from '../components/support/CaseDecisionForm';
import CaseFacts from '../components/support/CaseFacts';
import DataBoundary from '../components/ui/DataBoundary';
import Screen from '../components/ui/Screen';
import { fetchCase } from '../helpers/support';
import useAsyncValue from '../hooks/useAsyncValue';

export default function SupportCaseScreen({ route, navigation }) {
    const { t } = useTranslation();
    const request = useAsyncValue(fetchCase, route.params.caseId);
    return (
        <Screen title={t('support.case')}>
            <DataBoundary request={request} missingState={{ message: t('errors.caseClosed') }}>
                {(supportCase) => (
                    <CaseDecisionForm supportCase={supportCase} onDecided={navigation.goBack}>
                        <CaseFacts supportCase={supportCase} />
                    </CaseDecisionForm>
                )}
            </DataBoundary>
        </Screen>
    );
}
