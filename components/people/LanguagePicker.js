import { LANGUAGES } from '../../functions/domain/languages';
import { LANGUAGE_NAMES } from '../../helpers/i18n';
import { useSettings } from '../../stores/settings';
import SegmentedTabs from '../ui/SegmentedTabs';

export default function LanguagePicker() {
    return (
        <SegmentedTabs
            values={LANGUAGES}
            value={useSettings((settings) => settings.language)}
            getLabel={(language) => LANGUAGE_NAMES[language]}
            onChange={(language) => useSettings.setState({ language })}
        />
    );
}
