import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChipGroup from '../components/forms/ChipGroup';
import FieldFrame from '../components/forms/FieldFrame';
import Card from '../components/ui/Card';
import ErrorBanner from '../components/ui/ErrorBanner';
import ListRow from '../components/ui/ListRow';
import OfflineBanner from '../components/ui/OfflineBanner';
import Screen from '../components/ui/Screen';
import ScrollBody from '../components/ui/ScrollBody';
import SelectChip from '../components/ui/SelectChip';
import SwitchRow from '../components/ui/SwitchRow';
import { RADII_KM } from '../functions/domain/alertSettings';
import { formatTime } from '../helpers/dates';
import useAlertSettings from '../hooks/useAlertSettings';
import useAppTheme from '../hooks/useAppTheme';
import { useSession } from '../stores/session';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const HOUR_SETTINGS = ['quietFromHour', 'quietToHour'];

function formatHour(hour) {
    return formatTime(new Date().setHours(hour, 0), 'time');
}

export default function AlertSettingsScreen({ navigation }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const skills = useSession((session) => session.profile.skills);
    const { settings, bindSetting, error } = useAlertSettings();
    return (
        <Screen title={t('alerts.title')}>
            <ScrollBody>
                <OfflineBanner message={t('offline.needsConnection')} />
                <ErrorBanner error={error} />
                <Card>
                    <SwitchRow
                        label={t('alerts.available')}
                        hint={t('alerts.availableHint')}
                        {...bindSetting('isAvailable')}
                    />
                </Card>
                <Card>
                    <ListRow
                        icon="tools"
                        tone={skills.length > 0 ? 'positive' : 'attention'}
                        label={t('profileForm.skills')}
                        hint={
                            skills.map((skill) => t(`categories.${skill}`)).join(', ') ||
                            t('alerts.noSkills')
                        }
                        onPress={() => navigation.navigate('EditProfile')}
                    />
                    <FieldFrame label={t('alerts.radius')}>
                        <ChipGroup
                            values={RADII_KM}
                            getLabel={(km) => t('units.km', { km })}
                            {...bindSetting('radiusKm')}
                        />
                    </FieldFrame>
                    <SwitchRow label={t('alerts.online')} {...bindSetting('includesOnline')} />
                </Card>
                <Card>
                    <SwitchRow
                        label={t('alerts.quietHours')}
                        hint={t('alerts.quietHint')}
                        {...bindSetting('hasQuietHours')}
                    />
                    {settings.hasQuietHours && (
                        <View style={tw`flex-row flex-wrap gap-4`}>
                            {HOUR_SETTINGS.map((name) => (
                                <FieldFrame key={name} label={t(`alerts.${name}`)}>
                                    <SelectChip
                                        label={t(`alerts.${name}`)}
                                        values={HOURS}
                                        getLabel={formatHour}
                                        {...bindSetting(name)}
                                    />
                                </FieldFrame>
                            ))}
                        </View>
                    )}
                </Card>
            </ScrollBody>
        </Screen>
    );
}
